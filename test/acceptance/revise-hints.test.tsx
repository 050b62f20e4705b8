import { fireEvent, screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { getHighlightedTexts, openRevise } from '../support/open-revise';
import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  typeText,
} from '../support/render-app';

const TWO_PASSIVES = '문이 바람에 의해 열렸다. 창은 동생에 의해 닫혔다.';
const TWO_CATEGORIES = '문이 바람에 의해 열렸다.\n금일은 쉰다.';
const LONG_SENTENCE =
  '겨울 새벽이면 대문이 바람에 의해 열리는 소리가 골목 안에 한참 이어졌고 나는 그 소리를 자명종으로 알고 눈을 뜬 뒤에 이불을 머리끝까지 끌어 올린 채 다시 잠이 들었다.';

function readFlagCounts(services) {
  return services.driver.executeStatement(
    'SELECT technique, flag_count FROM flag_counts ORDER BY technique',
  );
}

async function dismissFirstHint() {
  fireEvent.press(screen.getAllByRole('link')[0]);
  await advanceTime();
  await pressButton('Dismiss');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

describe('a sentence with translationese typed in the Editor', () => {
  beforeEach(async () => {
    await openRevise(['']);
    await pressButton('Start writing');
    typeText('Body', '그 결정은 위원회에 의해 되어졌다.');
    await pressButton('Revise');
  });

  test('is flagged with no score', () => {
    expect(getHighlightedTexts()).toEqual(['에 의해', '되어졌다']);
    expect(screen.getByRole('checkbox', { name: 'Translationese 2' })).toBeOnTheScreen();
    expect(screen.queryByText(/score|grade|%|\d\s*\/\s*\d/i)).toBeNull();
  });

  test('loses the flag and its count on Dismiss', async () => {
    await dismissFirstHint();

    expect(getHighlightedTexts()).toEqual(['되어졌다']);
    expect(screen.getByRole('checkbox', { name: 'Translationese 1' })).toBeOnTheScreen();
  });
});

test('keeps one of two flags of a rule dismissed after a relaunch', async () => {
  const { services, pieceId } = await openRevise([TWO_PASSIVES]);
  await dismissFirstHint();

  await relaunchApp(services, `/piece/${pieceId}/revise`);

  expect(getHighlightedTexts()).toEqual(['에 의해']);
});

test('undoes a dismissal', async () => {
  await openRevise([TWO_PASSIVES]);
  await dismissFirstHint();

  await pressButton('Undo');

  expect(getHighlightedTexts()).toHaveLength(2);
});

test('brings a dismissed hint back from the hint list', async () => {
  await openRevise([TWO_PASSIVES]);
  await dismissFirstHint();
  await pressButton('Hint list');
  await pressByRole('radio', 'Dismissed 1');

  await pressButton(/^Bring back.*바람에 의해/);

  expect(screen.getByRole('radio', { name: 'Hints 2' })).toBeOnTheScreen();
});

test('edits a sentence from its button in the hint list', async () => {
  await openRevise([TWO_CATEGORIES]);
  await pressButton('Hint list');
  await pressButton(/^Bureaucratic.*금일은 쉰다/);

  await pressButton('Edit sentence');

  expect(screen.getByLabelText('Paragraph')).toHaveDisplayValue('금일은 쉰다.');
});

test('shows the label of each slot that has text', async () => {
  await openRevise(['비가 왔다.', '', '우산을 폈다.'], 'essay');

  expect(screen.getByRole('heading', { name: 'Digging in' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Emerging thought' })).toBeNull();
});

test('says so when the text has no hints', async () => {
  await openRevise(['비가 왔다.']);

  expect(screen.getByRole('heading', { name: 'No hints to review' })).toBeOnTheScreen();
});

test('opens the hint of a phrase inside a long sentence', async () => {
  await openRevise([LONG_SENTENCE]);

  await pressByRole('link', '에 의해');

  expect(screen.getByRole('heading', { name: /에 의해/ })).toBeOnTheScreen();
});

test('shows where a long sentence could split', async () => {
  await openRevise([LONG_SENTENCE]);

  await pressByRole('link', /^겨울 새벽이면/);

  expect(screen.getByText(/^겨울.*이어졌고\s\/\s+나는/)).toBeOnTheScreen();
});

test('highlights only the selected category', async () => {
  await openRevise([TWO_CATEGORIES]);

  await pressByRole('checkbox', 'Bureaucratic 1');

  expect(getHighlightedTexts()).toEqual(['금일은']);
});

test.each([
  ['Next hint', /금일/],
  ['Previous hint', /다소/],
])('moves from the first hint with %s', async (buttonName, expectedTitle) => {
  await openRevise([`${TWO_CATEGORIES}\n날이 다소 춥다.`]);
  await pressButton('Review hints');

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('links a hint to the drills of its technique', async () => {
  await openRevise([TWO_CATEGORIES]);
  await pressByRole('link', '에 의해');

  await pressButton('Practise this');

  expect(screen).toHavePathnameWithParams('/drill-session?technique=active-voice');
});

test('opens the revision history', async () => {
  const { pieceId } = await openRevise([TWO_CATEGORIES]);

  await pressButton('Revision history');

  expect(screen).toHavePathname(`/piece/${pieceId}/history`);
});

test('stores the undismissed flag count of each technique', async () => {
  const { services } = await openRevise([`${TWO_PASSIVES}\n금일은 쉰다.`]);

  await dismissFirstHint();

  expect(await readFlagCounts(services)).toEqual([
    ['active-voice', 1],
    ['plain-words', 1],
  ]);
});

test('clears the stored flag counts when the last flag is fixed just before Back', async () => {
  const { services } = await openRevise([TWO_PASSIVES]);
  await pressButton('Review hints');
  await pressButton('Edit sentence');
  typeText('Paragraph', '바람이 문을 열었다.');

  await pressButton('Back');

  expect(await readFlagCounts(services)).toEqual([]);
});

test('writes nothing while the screen is idle', async () => {
  const { services } = await openRevise([TWO_CATEGORIES]);
  const writeListener = jest.fn();
  services.database.subscribeToWrites(writeListener);

  await advanceTime(5000);

  expect(writeListener).not.toHaveBeenCalled();
});
