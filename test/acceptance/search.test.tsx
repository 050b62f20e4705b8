import { screen } from 'expo-router/testing-library';

import { createDraft } from '@/services/pieces/create-draft';
import { THEMES } from '@/ui/theme';

import { createSlots, createWork } from '../support/library-fixtures';
import { advanceTime, pressButton, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const STORED_TEXT = '비가 왔다.\r\n파란 우산을 폈다.'.normalize('NFD');

async function enterQuery(query) {
  const services = await createTestServices();
  const slots = createSlots('essay', ['첫 칸', STORED_TEXT]);
  const pieceId = await createDraft(services, { genre: 'essay', title: '장마', slots });
  const { workId } = await createWork(services, 'story', '밤의 정류장', ['막차']);
  await renderApp(services);
  await pressButton('Search');
  typeText('Search your writing', query);
  await advanceTime(200);
  return { pieceId, workId };
}

test.each([
  [' ', 'Where did I write that?'],
  ['없는 말', 'No matches'],
])('answers the query "%s" with "%s"', async (query, expectedTitle) => {
  await enterQuery(query);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('highlights the match in a snippet', async () => {
  await enterQuery('우산');

  expect(screen.getByText('비가 왔다. 파란 우산을 폈다.')).toBeOnTheScreen();
  expect(screen.getByText('우산')).toHaveStyle({
    backgroundColor: THEMES.light.colors.accentMuted,
  });
});

test('opens the Editor at the match in the stored text', async () => {
  const { pieceId } = await enterQuery('우산');

  await pressButton(/장마/);

  const storedTerm = '우산'.normalize('NFD');
  const start = STORED_TEXT.indexOf(storedTerm);
  expect(screen).toHaveSearchParams({
    pieceId,
    slotKey: 'emerging-thought',
    start: String(start),
    end: String(start + storedTerm.length),
  });
});

test('opens a piece at its start when only its title matches', async () => {
  const { pieceId } = await enterQuery('장마');

  await pressButton(/장마/);

  expect(screen).toHaveSearchParams({ pieceId, slotKey: 'opening-scene', start: '0', end: '0' });
});

test('opens a work that matches by title', async () => {
  const { workId } = await enterQuery('정류장');

  await pressButton(/밤의 정류장/);

  expect(screen).toHavePathname(`/work/${workId}`);
});

test('updates the results after an edit', async () => {
  await enterQuery('우산');
  await pressButton(/장마/);
  typeText('Emerging thought', '노란 우산이었다.');

  await pressButton('Back');

  expect(screen.getByText('노란 우산이었다.')).toBeOnTheScreen();
});
