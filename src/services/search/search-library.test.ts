import { getSlotText } from '@/domain/drafts/piece-content';
import { createSnippet } from '@/domain/search/create-snippet';

import { createSlots, createWork } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { createDraft } from '../pieces/create-draft';
import { trashPiece, trashWork } from '../trash/move-to-trash';
import { locateFirstMatch } from './locate-first-match';
import { searchLibrary } from './search-library';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const createEssay = (title, ...texts) =>
  createDraft(services, { genre: 'essay', title, slots: createSlots('essay', texts) });
const runSearch = (query) =>
  services.database.read((connection) => searchLibrary(connection, query));
const findPieceTitles = async (query) =>
  (await runSearch(query)).pieces.map((piece) => piece.displayTitle);

test.each([
  ['one syllable', '첫눈이 왔다', '눈'],
  ['two syllables inside a word', '할머니의 부엌', '머니'],
  ['a literal %', '100% 확실', '%'],
  ['a literal _', 'draft_2', '_'],
  ['a single quote', "it's", "'"],
  ['double quotes', '"가자"', '"가자"'],
  ['a backslash', 'a\\b', '\\'],
  ['another letter case', 'Café KTX', 'CAFÉ ktx'],
  ['NFD text', '한강'.normalize('NFD'), '한강'],
  ['an NFD query', '한강', '한강'.normalize('NFD')],
  ['no-break and zero-width spaces', '봄\u00A0편\u200B지', '봄 편지'],
  ['a query with surrounding spaces', '한강', ' 한강 '],
])('matches %s', async (_, text, query) => {
  await createEssay('1', text);
  await createEssay('2', '다른 글');

  expect(await findPieceTitles(query)).toEqual(['1']);
});

test.each(['', ' \u200B\u3164', '하'])(
  'finds nothing in NFD 한강 for the query "%s"',
  async (query) => {
    await createEssay('1', '한강'.normalize('NFD'));

    expect(await findPieceTitles(query)).toEqual([]);
  },
);

test('lists title matches first and then the newest, each piece once', async () => {
  for (const [title, ...texts] of [
    ['우산', '비'],
    ['old', '우산'],
    ['new', '우산', '우산'],
  ]) {
    await createEssay(title, ...texts);
    services.clock.addTime({ minutes: 1 });
  }

  expect(await findPieceTitles('우산')).toEqual(['우산', 'new', 'old']);
});

test('finds a work by its title and its finished pieces by their text', async () => {
  const { workId } = await createWork(services, 'story', '밤의 문장', ['막차']);

  expect(await runSearch('문장')).toMatchObject({
    works: [{ id: workId }],
    pieces: [{ displayTitle: '막차', workTitle: '밤의 문장', slotKey: 'setup' }],
  });
});

test('excludes the trash', async () => {
  await trashPiece(services, await createEssay('우산', '우산'));
  const { workId } = await createWork(services, 'story', '우산');
  await trashWork(services, workId, 'delete-pieces');

  expect(await runSearch('우산')).toMatchObject({ works: [], pieces: [] });
});

const FILLER = '비가 내렸다.\n'.repeat(100);
const LONG_TEXT = `${FILLER}KTX 막차 ${FILLER}`;
const LONG_SNIPPET =
  '…내렸다. 비가 내렸다. KTX 막차 비가 내렸다. 비가 내렸다. 비가 내렸다. 비가 내렸다. 비가…';

test.each([
  ['a short text', 'KTX 막차\n탔다', 'KTX 막차 탔다'],
  ['a long text', LONG_TEXT, LONG_SNIPPET],
  ['CRLF text', LONG_TEXT.replaceAll('\n', '\r\n'), LONG_SNIPPET],
  ['text after emoji', '😀'.repeat(300) + LONG_TEXT, LONG_SNIPPET],
  ['long NFD text, in lower case', LONG_TEXT.normalize('NFD'), LONG_SNIPPET.toLowerCase()],
])('creates the snippet of %s', async (_, text, expectedSnippet) => {
  await createEssay('1', text);

  const { pieces, searchTerm } = await runSearch('막차');

  expect(createSnippet(pieces[0], searchTerm)).toBe(expectedSnippet);
});

test('loads a bounded excerpt and not the body', async () => {
  await createEssay('1', '막차 '.repeat(5000));

  expect(JSON.stringify(await runSearch('막차')).length).toBeLessThan(1000);
});

test('locates the first match in the stored text of an NFD and CRLF manuscript', async () => {
  const texts = ['없다', '첫 줄\r\n😀 둘째 줄의 막차다'.normalize('NFD'), '막차'];
  const pieceId = await createEssay('1', ...texts);

  const { slotKey, start, end } = await services.database.read((connection) =>
    locateFirstMatch(connection, pieceId, '막차'),
  );

  expect(getSlotText(createSlots('essay', texts), slotKey).slice(start, end)).toBe(
    '막차'.normalize('NFD'),
  );
});
