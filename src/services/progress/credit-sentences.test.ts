import { createSlots, readContent, saveSlotTexts } from '../../../test/support/library-fixtures';
import { readGrowth } from '../../../test/support/progress-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { savePiece } from '../pieces/save-piece';

const FIRST_TEXT = '비가 왔다.';
const SECOND_TEXT = '우산을 폈다.';

async function createYesterdayDraft() {
  const services = await createTestServices();
  const pieceId = await createDraft(services, { genre: 'essay' });
  await saveSlotTexts(services, pieceId, [FIRST_TEXT, SECOND_TEXT]);
  services.clock.addTime({ days: 1 });
  return { services, pieceId };
}

async function readSentenceCount(services) {
  return (await readGrowth(services)).todayLog.sentencesWritten;
}

test('credits nothing for renaming a piece', async () => {
  const { services, pieceId } = await createYesterdayDraft();
  const content = { ...(await readContent(services, pieceId)), title: '새 제목을 붙였다.' };

  await savePiece(services, { pieceId, content, lastSlotKey: null, deletionSnapshots: [] });

  expect(await readSentenceCount(services)).toBe(0);
});

test('credits nothing for moving a sentence between slots across two saves', async () => {
  const { services, pieceId } = await createYesterdayDraft();

  await saveSlotTexts(services, pieceId, ['', SECOND_TEXT]);
  await saveSlotTexts(services, pieceId, ['', `${SECOND_TEXT} ${FIRST_TEXT}`]);

  expect(await readSentenceCount(services)).toBe(0);
});

test.each([
  ['after', (text) => `${FIRST_TEXT} ${text}`],
  ['before', (text) => `${text} ${FIRST_TEXT}`],
])('credits 1 for a sentence typed %s another across five saves', async (_, insertText) => {
  const { services, pieceId } = await createYesterdayDraft();

  for (const text of [
    '골목',
    '골목이 ㅈ',
    '골목이 젖어',
    '골목이 젖어 있었다',
    '골목이 젖어 있었다.',
  ]) {
    await saveSlotTexts(services, pieceId, [insertText(text), SECOND_TEXT]);
  }

  expect(await readSentenceCount(services)).toBe(1);
});

test('keeps the credit of a deleted sentence', async () => {
  const { services, pieceId } = await createYesterdayDraft();
  await saveSlotTexts(services, pieceId, [FIRST_TEXT, '해가 났다.']);

  await saveSlotTexts(services, pieceId, [FIRST_TEXT]);

  expect(await readSentenceCount(services)).toBe(1);
});

test('credits a deleted and retyped sentence once', async () => {
  const { services, pieceId } = await createYesterdayDraft();

  for (const text of ['해가 났다.', '', '해가 났다.']) {
    await saveSlotTexts(services, pieceId, [FIRST_TEXT, text]);
  }

  expect(await readSentenceCount(services)).toBe(1);
});

test('credits only the typed sentence of an imported draft', async () => {
  const services = await createTestServices();
  const pieceId = await createDraft(services, {
    genre: 'essay',
    slots: createSlots('essay', [FIRST_TEXT, SECOND_TEXT]),
  });

  await saveSlotTexts(services, pieceId, [FIRST_TEXT, SECOND_TEXT, '해가 났다.']);

  expect(await readSentenceCount(services)).toBe(1);
});
