import { createDraft } from '@/services/pieces/create-draft';

import { createSlots } from './library-fixtures';
import { renderApp } from './render-app';
import { createTestServices } from './test-services';

/** Opens the Editor on a new draft of `genre` whose slots hold `texts`. */
export async function openDraft(genre, texts: string[] = []) {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre, slots: createSlots(genre, texts) });
  await renderApp(services, `/piece/${pieceId}`);
  return { services, pieceId };
}
