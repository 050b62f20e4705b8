import { fireEvent, screen } from 'expo-router/testing-library';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { advanceTime, pressButton, relaunchApp, renderApp } from '../support/render-app';
import { createStoryLibrary, readWorkPieces } from '../support/work-fixtures';

const ROW_LABEL = /^\d+\. ([^,]+)/;

async function openWork(pieceTitles: string[]) {
  const library = await createStoryLibrary(pieceTitles);
  await renderApp(library.services, `/work/${library.workId}`);
  return library;
}

function getRows() {
  return screen.getAllByLabelText(ROW_LABEL);
}

function getRowTitles() {
  return getRows().map((row) => ROW_LABEL.exec(row.props.accessibilityLabel)[1]);
}

/** Sends the event that the list emits at the end of a drag. */
async function dropRow(fromIndex: number, toIndex: number) {
  fireEvent(getRows()[0], 'reorder', { from: fromIndex, to: toIndex });
  await advanceTime();
}

test('keeps the second piece above the first after a relaunch', async () => {
  const { services, workId } = await openWork(['분실물', '막차']);
  await dropRow(1, 0);

  await relaunchApp(services, `/work/${workId}`);

  expect(getRowTitles()).toEqual(['막차', '분실물']);
});

test('stores two delayed moves of 30 pieces as indexes 0 to 29', async () => {
  const titles = Array.from({ length: 30 }, (_, index) => `${index}장`);
  const { services, workId } = await openWork(titles);
  services.disk.state = 'slow';
  await dropRow(29, 0);
  await dropRow(1, 5);
  await advanceTime(2 * SLOW_COMMIT_MS);

  const restartedServices = await relaunchApp(services);

  const expectedTitles = ['29장', '1장', '2장', '3장', '4장', '0장', ...titles.slice(5, 29)];
  expect(await readWorkPieces(restartedServices, workId)).toMatchObject(
    expectedTitles.map((title, orderIndex) => ({ title, orderIndex })),
  );
});

test('shows the latest order while only the first of two writes has committed', async () => {
  const { services } = await openWork(['가', '나', '다']);
  services.disk.state = 'slow';
  await dropRow(2, 0);
  await dropRow(1, 2);

  await advanceTime(SLOW_COMMIT_MS);

  expect(getRowTitles()).toEqual(['다', '나', '가']);
});

test('returns to the stored order and says so when the write fails', async () => {
  const { services } = await openWork(['가', '나', '다']);
  await dropRow(2, 0);
  services.disk.state = 'full';

  await dropRow(1, 2);

  expect(getRowTitles()).toEqual(['다', '가', '나']);
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('moves a piece with a screen reader action', async () => {
  await openWork(['가', '나', '다']);

  fireEvent(getRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
  await advanceTime();

  expect(getRowTitles()).toEqual(['나', '가', '다']);
});

test.each([
  [['Move to top'], ['다', '가', '나', '라', '마']],
  [['Move to bottom'], ['가', '나', '라', '마', '다']],
  [['Move down'], ['가', '나', '라', '다', '마']],
  [
    ['Move up', 'Move up'],
    ['다', '가', '나', '라', '마'],
  ],
])('applies %j in the reorder sheet', async (buttonNames, expectedTitles) => {
  await openWork(['가', '나', '다', '라', '마']);
  await pressButton('Reorder 다');

  for (const buttonName of buttonNames) await pressButton(buttonName);
  await pressButton('Close sheet');

  expect(getRowTitles()).toEqual(expectedTitles);
});

test('disables the upward moves of the first piece', async () => {
  await openWork(['가', '나']);
  await pressButton('Options for 가');

  await pressButton('Change order');

  expect(screen.getByRole('button', { name: 'Move to top' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
});
