import { screen } from 'expo-router/testing-library';

import type { Genre } from '@/domain/genre';
import { createDraft } from '@/services/pieces/create-draft';

import { createSlots, readSlotTexts } from './library-fixtures';
import { advanceTime, pressButton, renderApp } from './render-app';
import { createTestServices } from './test-services';

/** Opens a new draft in the Editor, and Revise from there. */
export async function openRevise(texts: readonly string[], genre: Genre = 'free') {
  const services = await createTestServices();
  const slots = createSlots(genre, texts);
  const pieceId = await createDraft(services, { genre, title: 'A', slots });
  await renderApp(services, `/piece/${pieceId}`);
  await pressButton('Revise');

  async function readAutosavedText() {
    await advanceTime(1000);
    return (await readSlotTexts(services, pieceId))[0];
  }

  return { services, pieceId, readAutosavedText };
}

export function getHighlightedTexts() {
  return screen.queryAllByRole('link').map((link) => link.props.children);
}
