import { splitParagraphs } from '@/domain/revise/paragraph';

import { createSlots, readSlotTexts, saveSlotTexts } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { replaceInParagraph, undoSlotChange } from './replace-in-paragraph';

const ORIGINAL_TEXT = '첫 줄\r\n금일은 쉰다.';
const REPLACEMENT = { start: 0, end: 3, text: '오늘은' };

async function replaceAndClosePiece() {
  const services = await createTestServices();
  const slots = createSlots('free', [ORIGINAL_TEXT]);
  const pieceId = await createDraft(services, { genre: 'free', slots });
  const session = await services.pieceSessions.acquire(pieceId);
  const paragraph = splitParagraphs(slots[0])[1];
  const change = replaceInParagraph(session, paragraph, REPLACEMENT);
  await services.pieceSessions.release(session);
  return { services, pieceId, session, paragraph, change };
}

test('replaces a span of a later paragraph', async () => {
  const { services, pieceId } = await replaceAndClosePiece();

  expect(await readSlotTexts(services, pieceId)).toEqual(['첫 줄\r\n오늘은 쉰다.']);
});

test('does not apply a replacement twice', async () => {
  const { session, paragraph } = await replaceAndClosePiece();

  expect(replaceInParagraph(session, paragraph, REPLACEMENT)).toBeNull();
});

test('undoes a replacement after the piece was closed', async () => {
  const { services, pieceId, change } = await replaceAndClosePiece();

  expect(await undoSlotChange(services.pieceSessions, change)).toBe('undone');
  expect(await readSlotTexts(services, pieceId)).toEqual([ORIGINAL_TEXT]);
});

test('does not undo over an edit that was saved after the piece was closed', async () => {
  const { services, pieceId, change } = await replaceAndClosePiece();
  await saveSlotTexts(services, pieceId, ['나중에 쓴 글']);

  expect(await undoSlotChange(services.pieceSessions, change)).toBe('conflict');
  expect(await readSlotTexts(services, pieceId)).toEqual(['나중에 쓴 글']);
});
