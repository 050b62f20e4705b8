import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { createSlots } from '../support/library-fixtures';
import { getHighlightedTexts, openRevise } from '../support/open-revise';
import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  typeText,
} from '../support/render-app';

const THREE_PARAGRAPHS = '비가 왔다.\r\n문이 바람에 의해 열렸다.\r\n금일은 쉰다.';

function createSentence(characterCount) {
  return `${'높고 푸른 하늘 '.repeat(12).slice(0, characterCount - 3)}이다.`;
}

async function editHint(highlightedText) {
  await pressByRole('link', highlightedText);
  await pressButton('Edit sentence');
}

async function pressSentence(sentence) {
  fireEvent.press(screen.getByText(sentence));
  await advanceTime();
}

async function replaceOfficeWord() {
  await pressByRole('link', '금일은');
  await pressButton('Replace 금일은 with 오늘은');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

test('flags a 100-character sentence until it is shortened to 40 characters', async () => {
  await openRevise([createSentence(100)]);
  expect(screen.getByRole('checkbox', { name: 'Long sentence 1' })).toBeOnTheScreen();
  await editHint(createSentence(100));

  typeText('Paragraph', createSentence(40));
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { name: 'Long sentence 0' })).toBeOnTheScreen();
  expect(getHighlightedTexts()).toEqual([]);
});

test('keeps a fix in Revise and a later edit in the Editor after a relaunch', async () => {
  const { services, pieceId } = await openRevise(['문이 바람에 의해 열렸다.']);
  await editHint('에 의해');
  typeText('Paragraph', '바람이 문을 열었다.');
  await pressButton('Back');
  typeText('Body', `${screen.getByLabelText('Body').props.defaultValue} 추웠다.`);
  await advanceTime(1000);

  await relaunchApp(services, `/piece/${pieceId}`);

  expect(screen.getByLabelText('Body')).toHaveDisplayValue('바람이 문을 열었다. 추웠다.');
});

test('opens the paragraph in an uncontrolled input', async () => {
  await openRevise([THREE_PARAGRAPHS]);

  await editHint('에 의해');

  const { value, defaultValue, selection } = screen.getByLabelText('Paragraph').props;
  expect({ value, defaultValue, selection }).toEqual({ defaultValue: '문이 바람에 의해 열렸다.' });
});

test.each([
  ['Enter', '문이\n'],
  ['pasted lines', '하나\n\n둘\r\n셋'],
  ['emptying the paragraph', ''],
])('keeps the input and the other paragraphs after %s', async (_action, text) => {
  const { readAutosavedText } = await openRevise([THREE_PARAGRAPHS]);
  await editHint('에 의해');
  const input = screen.getByLabelText('Paragraph');

  typeText('Paragraph', text);

  expect(await readAutosavedText()).toBe(`비가 왔다.\r\n${text}\r\n금일은 쉰다.`);
  expect(input).toBeOnTheScreen();
});

test('moves the edit to a later paragraph after lines were added', async () => {
  const { readAutosavedText } = await openRevise(['비가 왔다.\n눈도 왔다.']);
  await pressSentence('비가 왔다.');
  typeText('Paragraph', '비가 왔다.\n그쳤다.');

  await pressSentence('눈도 왔다.');
  typeText('Paragraph', '해가 났다.');

  expect(await readAutosavedText()).toBe('비가 왔다.\n그쳤다.\n해가 났다.');
});

test('replaces a flag that is pressed during the edit of an earlier paragraph', async () => {
  const { readAutosavedText } = await openRevise([THREE_PARAGRAPHS]);
  await editHint('에 의해');
  typeText('Paragraph', '하나\n둘');

  await replaceOfficeWord();

  expect(await readAutosavedText()).toBe('비가 왔다.\r\n하나\n둘\r\n오늘은 쉰다.');
});

test('keeps the NFD text around a replacement', async () => {
  const { readAutosavedText } = await openRevise(['나는 금일은 쉰다.'.normalize('NFD')]);
  await pressButton('Review hints');

  await pressButton('Replace 금일은 with 오늘은');

  expect(await readAutosavedText()).toBe(
    `${'나는'.normalize('NFD')} 오늘은 ${'쉰다.'.normalize('NFD')}`,
  );
});

test('undoes a replacement, also from the Editor', async () => {
  await openRevise(['금일은 쉰다.']);
  await replaceOfficeWord();
  await pressButton('Back');

  await pressButton('Undo');

  expect(screen.getByLabelText('Body')).toHaveDisplayValue('금일은 쉰다.');
});

test('does not undo a replacement over a later edit', async () => {
  const { readAutosavedText } = await openRevise(['금일은 쉰다.']);
  await replaceOfficeWord();
  await pressSentence('오늘은 쉰다.');
  typeText('Paragraph', '오늘은 푹 쉰다.');

  await pressButton('Undo');

  expect(screen.getByText(/^Not undone/)).toBeOnTheScreen();
  expect(await readAutosavedText()).toBe('오늘은 푹 쉰다.');
});

test('ends the edit and checks the new text when the piece changes elsewhere', async () => {
  const { services, pieceId } = await openRevise([THREE_PARAGRAPHS]);
  await editHint('에 의해');
  const session = await services.pieceSessions.acquire(pieceId);

  act(() => session.setStoredContent({ title: 'A', slots: createSlots('free', ['금일은 간다.']) }));
  await advanceTime();

  expect(screen.queryByLabelText('Paragraph')).toBeNull();
  expect(getHighlightedTexts()).toEqual(['금일은']);
});

test('counts every hint of a 20,000-character piece and renders only the first rows', async () => {
  await openRevise(['그날 밤 대문이 바람에 의해 활짝 열렸다.\n'.repeat(1000)]);

  expect(screen.getByRole('checkbox', { name: 'Translationese 1,000' })).toBeOnTheScreen();
  expect(screen.getAllByRole('link').length).toBeLessThan(100);
});
