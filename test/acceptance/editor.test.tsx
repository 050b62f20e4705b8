import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, Platform, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { getSlotKeys } from '@/domain/skeleton';
import { changeSettings } from '@/services/settings/change-settings';

import { createWork, readSlotTexts } from '../support/library-fixtures';
import { openDraft } from '../support/open-draft';
import { advanceTime, pressButton, relaunchApp, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test.each([
  ['Essay', ['Opening scene', 'Emerging thought', 'Digging in', 'Reversal', 'Closing']],
  ['Story', ['Setup', 'Incident', 'Complication', 'Climax', 'Resolution']],
  ['Poem', ['Image', 'Turn', 'Closing line']],
  ['Free', ['Body']],
])('shows the slots of a new %s draft in order', async (genreLabel, expectedLabels) => {
  await renderApp(await createTestServices());
  await pressButton('New');

  await pressButton(genreLabel);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(
    expectedLabels,
  );
});

test('shows a guide in every essay slot', async () => {
  await openDraft('essay');

  for (const slotKey of getSlotKeys('essay')) {
    expect(screen.getByText(getSkeletonSlot(slotKey, 'en').guide)).toBeOnTheScreen();
  }
});

test('opens the example of a slot', async () => {
  await openDraft('free');

  await pressButton('Example');

  expect(screen.getByText(getSkeletonSlot('body', 'en').example)).toBeOnTheScreen();
});

test('re-renders no other slot on a keystroke', async () => {
  await openDraft('poem');
  const propsBefore = screen.getByLabelText('Turn').props;

  typeText('Image', '눈');
  await advanceTime(1000);

  expect(screen.getByLabelText('Turn').props).toBe(propsBefore);
});

test('sends no text back to an input during typing', async () => {
  await openDraft('free', ['첫']);

  typeText('Body', '첫 ㅁ');
  await advanceTime(1000);

  const { value, defaultValue } = screen.getByLabelText('Body').props;
  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '첫' });
});

// React Native writes `defaultValue` over the typed text in both of the following cases.
test('sends the typed text when the accessory bar moves the caret', async () => {
  await openDraft('poem', ['눈']);
  fireEvent(screen.getByLabelText('Image'), 'focus');
  typeText('Image', '첫눈');
  await pressButton('Next slot');

  await pressButton('Previous slot');

  expect(screen.getByLabelText('Image')).toHaveProp('defaultValue', '첫눈');
});

test.each([{ theme: 'dark' }, { manuscriptTextSize: 'large' }] as const)(
  'sends the typed text when the text attributes change with %j',
  async (changes) => {
    const { services } = await openDraft('free', ['눈']);
    typeText('Body', '첫눈');

    await act(() => changeSettings(services, changes));
    await advanceTime();

    expect(screen.getByLabelText('Body')).toHaveProp('defaultValue', '첫눈');
  },
);

test('blurs its inputs when Revise opens', async () => {
  await openDraft('free', ['눈']);
  const blurInput = jest.mocked(TextInput.prototype.blur).mockClear();

  await pressButton('Revise');

  expect(blurInput).toHaveBeenCalled();
});

test('hides the keyboard from the header', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await jest.mocked(useKeyboardState).withImplementation(
    () => true,
    () => openDraft('free'),
  );

  await pressButton('Hide keyboard');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('counts characters with and without spaces, and manuscript pages', async () => {
  await openDraft('free');

  typeText('Body', '가나 다라 '.repeat(50));
  await advanceTime(200);

  for (const label of ['300 chars', '1.5 pages', '200 w/o spaces']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('puts quotation marks around the selection', async () => {
  const { services, pieceId } = await openDraft('free', ['가자 하고 말했다.']);
  fireEvent(screen.getByLabelText('Body'), 'focus');
  fireEvent(screen.getByLabelText('Body'), 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 2 } },
  });

  await pressButton('Double quotation marks');
  await advanceTime(1000);

  expect(await readSlotTexts(services, pieceId)).toEqual(['“가자” 하고 말했다.']);
});

test('inserts a mark at the start after an Android tap that reports no selection', async () => {
  await openDraft('free', ['눈']);
  const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent(screen.getByLabelText('Body'), 'focus');
  platformProperty.restore();

  await pressButton('Ellipsis');

  expect(screen.getByLabelText('Body')).toHaveDisplayValue('…눈');
});

test('moves to the next slot from the accessory bar', async () => {
  await openDraft('poem');
  fireEvent(screen.getByLabelText('Image'), 'focus');

  await pressButton('Next slot');
  await pressButton('Ellipsis');

  expect(screen.getByLabelText('Turn')).toHaveDisplayValue('…');
});

test('reopens at the last edited slot', async () => {
  const { services, pieceId } = await openDraft('poem');
  typeText('Turn', '그러나');
  await advanceTime(1000);

  await relaunchApp(services, `/piece/${pieceId}`);
  await pressButton('Ellipsis');

  expect(screen.getByLabelText('Turn')).toHaveDisplayValue('그러나…');
});

test.each(['', ' \n', '\u200B', '\u3164'])(
  'disables Finish and names the slot that holds %j',
  async (text) => {
    await openDraft('poem', ['눈이 온다', text, '문을 닫는다']);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
    expect(screen.getByText('To finish, fill in: Turn')).toBeOnTheScreen();
  },
);

test('copies a draft as plain text', async () => {
  const { services } = await openDraft('poem', ['눈이 온다\n밤새', '', '문을 닫는다']);
  typeText('Title', '첫눈');
  await pressButton('More');

  await pressButton('Copy text');

  expect(await services.clipboard.getText()).toBe('첫눈\n\n눈이 온다\n밤새\n\n문을 닫는다');
});

test('shares a draft as plain text', async () => {
  const { services } = await openDraft('free', ['비가 온다.']);
  await pressButton('More');

  await pressButton('Share text');

  expect(services.sharing.sharedTexts).toEqual(['비가 온다.']);
});

test('tells the writer when a finished piece is left with an empty slot', async () => {
  const services = await createTestServices();
  const { pieceIds } = await createWork(services, 'essay', '부엌');
  await renderApp(services, `/piece/${pieceIds[0]}`);
  typeText('Reversal', '');

  await pressButton('Back');

  expect(screen.getByText('A slot is empty, so the piece is a draft again')).toBeOnTheScreen();
});
