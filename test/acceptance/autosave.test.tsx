import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDraft } from '@/services/pieces/create-draft';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { createSlots, readSlotTexts } from '../support/library-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices, restartServices } from '../support/test-services';

const STORED_TEXT = '저장된 글';
const LARGE_TEXT = '새로 쓴 문장이다. '.repeat(2000);

async function openDraft() {
  const services = await createTestServices();
  const pieceId = await createDraft(services, {
    genre: 'free',
    title: 'A',
    slots: createSlots('free', [STORED_TEXT]),
  });
  await renderApp(services);
  await pressButton(/^A, Free/);
  const readCommittedText = async () =>
    (await readSlotTexts(await restartServices(services), pieceId))[0];
  return { services, pieceId, readCommittedText };
}

/** Lets the queued writes finish, and fires no timer. */
async function setAppActive(services, isActive) {
  await act(async () => services.appLifecycle.setActive(isActive));
  await act(() => services.database.read(async () => undefined));
}

async function failSaveOnFullDisk() {
  const draft = await openDraft();
  await draft.services.driver.executeStatement('PRAGMA max_page_count = 1');
  typeText('Body', LARGE_TEXT);
  await advanceTime(1000);
  return draft;
}

test('saves 1 s after typing stops', async () => {
  const { readCommittedText } = await openDraft();
  typeText('Body', '마지막 줄');

  await advanceTime(1000);

  expect(await readCommittedText()).toBe('마지막 줄');
  expect(screen.getByText('Free · Saved')).toBeOnTheScreen();
});

test('saves when Back is pressed 100 ms after typing', async () => {
  const { readCommittedText } = await openDraft();
  typeText('Body', '마지막 줄');
  await advanceTime(100);

  await pressButton('Back');

  expect(await readCommittedText()).toBe('마지막 줄');
});

test('saves when the input loses focus', async () => {
  const { readCommittedText } = await openDraft();
  typeText('Body', '마지막 줄');

  fireEvent(screen.getByLabelText('Body'), 'blur');
  await advanceTime();

  expect(await readCommittedText()).toBe('마지막 줄');
});

test('saves without a timer when the app enters the background', async () => {
  const { services, readCommittedText } = await openDraft();
  typeText('Body', '마지막 줄');

  await setAppActive(services, false);

  expect(await readCommittedText()).toBe('마지막 줄');
});

test('saves on entering the background again after a resume', async () => {
  const { services, readCommittedText } = await openDraft();
  typeText('Body', '마지막');
  await setAppActive(services, false);
  await setAppActive(services, true);
  typeText('Body', '마지막 줄');

  await setAppActive(services, false);

  expect(await readCommittedText()).toBe('마지막 줄');
});

test('keeps the stored text within 5 s of a minute of continuous typing', async () => {
  const { services, pieceId } = await openDraft();
  const unsavedCounts = [];

  for (let keystrokeCount = 1; keystrokeCount <= 120; keystrokeCount += 1) {
    const typedText = STORED_TEXT + '가'.repeat(keystrokeCount);
    typeText('Body', typedText);
    await act(() => jest.advanceTimersByTimeAsync(500));
    unsavedCounts.push(typedText.length - (await readSlotTexts(services, pieceId))[0].length);
  }

  expect(Math.max(...unsavedCounts) * 500).toBeLessThanOrEqual(5000);
});

test('keeps two pieces apart while the write of the first is delayed', async () => {
  const { services, pieceId } = await openDraft();
  const otherPieceId = await act(() =>
    createDraft(services, { genre: 'free', title: 'B', slots: createSlots('free', ['나']) }),
  );
  await pressButton('Back');
  await pressButton(/^A, Free/);
  services.disk.state = 'slow';
  typeText('Body', '첫째 글');
  await pressButton('Back');

  await pressButton(/^B, Free/);
  await advanceTime(SLOW_COMMIT_MS);
  typeText('Body', '둘째 글');
  await advanceTime(3 * SLOW_COMMIT_MS);

  expect(await readSlotTexts(services, pieceId)).toEqual(['첫째 글']);
  expect(await readSlotTexts(services, otherPieceId)).toEqual(['둘째 글']);
});

describe('when the disk is full', () => {
  test('leaves the stored text intact and says that the save failed', async () => {
    const { readCommittedText } = await failSaveOnFullDisk();

    expect(await readCommittedText()).toBe(STORED_TEXT);
    expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
  });

  test('stores the text on Retry once there is space', async () => {
    const { services, readCommittedText } = await failSaveOnFullDisk();
    await services.driver.executeStatement('PRAGMA max_page_count = 100000');

    await pressButton('Retry');

    expect(await readCommittedText()).toBe(LARGE_TEXT);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('copies the unsaved text', async () => {
    const { services } = await failSaveOnFullDisk();

    await pressButton('Copy');

    expect(await services.clipboard.getText()).toBe(`A\n\n${LARGE_TEXT}`);
  });

  test('keeps warning about a closed piece on other screens', async () => {
    await failSaveOnFullDisk();
    await pressButton('Back');
    await advanceTime(60_000);

    await pressByRole('tab', 'Works');

    expect(screen.getByText(/changes that are not saved/)).toBeOnTheScreen();
  });

  test('removes the warning about a closed piece when an automatic retry succeeds', async () => {
    const { services, readCommittedText } = await failSaveOnFullDisk();
    await pressButton('Back');
    await services.driver.executeStatement('PRAGMA max_page_count = 100000');

    await advanceTime(15_000);

    expect(screen.queryByText(/not saved/)).toBeNull();
    expect(await readCommittedText()).toBe(LARGE_TEXT);
  });

  test('shows the unsaved text again after leaving and reopening the piece', async () => {
    await failSaveOnFullDisk();
    await pressButton('Back');

    await pressButton('Open');

    const sectionTexts = screen.getAllByLabelText(/^Body/).map((input) => input.props.defaultValue);
    expect(sectionTexts.join(' ')).toBe(LARGE_TEXT);
  });
});
