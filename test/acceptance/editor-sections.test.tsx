import { act, fireEvent, screen } from 'expo-router/testing-library';

import { readSlotTexts } from '../support/library-fixtures';
import { openDraft } from '../support/open-draft';
import { advanceTime, pressButton, typeText } from '../support/render-app';

const FIRST_PARAGRAPH = '가'.repeat(4500);
const SECOND_PARAGRAPH = '나'.repeat(4500);
const LONG_TEXT = `${FIRST_PARAGRAPH}\n\n${SECOND_PARAGRAPH}`;
const FIRST_LABEL = 'Body, part 1 of 2';
const SECOND_LABEL = 'Body, part 2 of 2';
const JOIN_LABEL = 'Join parts 1 and 2';

function setCaret(label, index) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent(screen.getByLabelText(label), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
}

function layOutInputs() {
  for (const input of screen.getAllByLabelText(/^Body/)) fireEvent(input, 'layout');
}

function getSectionTexts() {
  return screen.getAllByLabelText(/^Body/).map((input) => input.props.defaultValue);
}

test('opens a long slot in sections', async () => {
  await openDraft('free', [LONG_TEXT]);

  expect(getSectionTexts()).toEqual([FIRST_PARAGRAPH, SECOND_PARAGRAPH]);
});

test('saves the edits of all sections as one text', async () => {
  const { services, pieceId } = await openDraft('free', [LONG_TEXT]);

  typeText(FIRST_LABEL, '처음');
  typeText(SECOND_LABEL, '끝');
  await advanceTime(1000);

  expect(await readSlotTexts(services, pieceId)).toEqual(['처음\n\n끝']);
});

test('keeps typed text when the divider joins two sections', async () => {
  await openDraft('free', [LONG_TEXT]);
  typeText(SECOND_LABEL, '끝');

  await pressButton(JOIN_LABEL);

  expect(getSectionTexts()).toEqual([`${FIRST_PARAGRAPH}\n\n끝`]);
});

test('ignores a change that was queued before a join', async () => {
  const text = `${LONG_TEXT}\n${'다'.repeat(4500)}`;
  const { services, pieceId } = await openDraft('free', [text]);

  act(() => {
    fireEvent.press(screen.getByRole('button', { name: JOIN_LABEL }));
    typeText('Body, part 2 of 3', `${SECOND_PARAGRAPH}ㄴ`);
  });
  await advanceTime(1000);

  expect(await readSlotTexts(services, pieceId)).toEqual([text]);
});

test('joins once when two presses are queued', async () => {
  await openDraft('free', [LONG_TEXT]);

  act(() => {
    fireEvent.press(screen.getByRole('button', { name: JOIN_LABEL }));
    fireEvent.press(screen.getByRole('button', { name: JOIN_LABEL }));
  });

  expect(getSectionTexts()).toEqual([LONG_TEXT]);
});

test('puts the caret at the removed boundary', async () => {
  await openDraft('free', [LONG_TEXT]);
  setCaret(FIRST_LABEL, 0);
  await pressButton(JOIN_LABEL);
  layOutInputs();

  await pressButton('Ellipsis');

  expect(getSectionTexts()).toEqual([`${FIRST_PARAGRAPH}\n\n…${SECOND_PARAGRAPH}`]);
});

test('inserts marks into the focused section', async () => {
  await openDraft('free', [LONG_TEXT]);
  setCaret(FIRST_LABEL, 0);

  await pressButton('Ellipsis');

  expect(getSectionTexts()).toEqual([`…${FIRST_PARAGRAPH}`, SECOND_PARAGRAPH]);
});

test('splits a long paste and puts the caret after it', async () => {
  await openDraft('free', ['끝']);
  setCaret('Body', 0);
  typeText('Body', `${LONG_TEXT}끝`);
  layOutInputs();

  await pressButton('Ellipsis');

  expect(getSectionTexts()).toEqual([FIRST_PARAGRAPH, `${SECOND_PARAGRAPH}…끝`]);
});

test('keeps the input mounted when typing passes the maximum section length', async () => {
  const text = '가'.repeat(6000);
  await openDraft('free', [text]);
  const inputBefore = screen.getByLabelText('Body');

  typeText('Body', `${text}ㄴ`);
  await advanceTime(1000);

  expect(screen.getByLabelText('Body')).toBe(inputBefore);
});
