import { pressButton, renderApp } from './render-app';
import { createStoryLibrary } from './work-fixtures';

export const EMPTY_SHELF_TITLE = 'Finish a piece to see it here';

export async function openWork(pieceTitles?: string[]) {
  const { services } = await createStoryLibrary(pieceTitles);
  await renderApp(services, '/works');
  await pressButton(/^밤의 정류장,/);
  return services;
}
