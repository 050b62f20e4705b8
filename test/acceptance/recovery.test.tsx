import { screen } from 'expo-router/testing-library';

import { createCompleteDraft, readSlotTexts } from '../support/library-fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

/** Types in the Editor, and then opens a sheet that throws while it renders. */
async function causeRenderError() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  const pieceId = await createCompleteDraft(services, 'free', '메모');
  await renderApp(services, `/piece/${pieceId}`);
  services.literature.listTexts = () => {
    throw new Error('injected render error');
  };
  typeText('Body', '마지막 줄');
  await pressButton('Model openings');
  return { services, pieceId };
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('saves the pending text when a screen fails to render', async () => {
  const { services, pieceId } = await causeRenderError();

  expect(await readSlotTexts(services, pieceId)).toEqual(['마지막 줄']);
});

test('returns to Write home from the recovery screen', async () => {
  await causeRenderError();

  await pressButton('Go to home screen');

  expect(screen.getByRole('heading', { name: 'Write' })).toBeOnTheScreen();
});
