import { screen } from 'expo-router/testing-library';

import { createDraft } from '@/services/pieces/create-draft';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { createSlots, readSlotTexts } from '../support/library-fixtures';
import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/render-app';
import { createTestServices, restartServices } from '../support/test-services';

const LONG_TEXT = '지우면 안 된다. '.repeat(500);
const DELETED_PARAGRAPH = '실수로 지운 문단은 이렇게 길었다.';
const SHORT_TEXT = `첫 줄\n${DELETED_PARAGRAPH}`;

/** Replaces `originalText` in the Editor, autosaves, relaunches and opens the history. */
async function openHistoryAfterEdit(originalText, editedText) {
  const firstServices = await createTestServices();
  const slots = createSlots('free', [originalText]);
  const pieceId = await createDraft(firstServices, { genre: 'free', title: 'A', slots });
  await renderApp(firstServices, `/piece/${pieceId}`);
  typeText('Body', editedText);
  await advanceTime(1000);

  const services = await relaunchApp(firstServices);
  await pressButton(/^A, Free/);
  await pressButton('More');
  await pressButton('Revision history');
  const readCommittedText = async () =>
    (await readSlotTexts(await restartServices(services), pieceId))[0];
  return { services, readCommittedText };
}

async function openRevisionAfterEdit(originalText, editedText) {
  const history = await openHistoryAfterEdit(originalText, editedText);
  await pressButton(/Before a large deletion/);
  return history;
}

test('restores 5,000 characters that were replaced with ㅇ before a relaunch', async () => {
  const { readCommittedText } = await openRevisionAfterEdit(LONG_TEXT, 'ㅇ');

  await pressButton('Restore this revision');

  expect(screen.getByLabelText('Body')).toHaveProp('defaultValue', LONG_TEXT);
  expect(await readCommittedText()).toBe(LONG_TEXT);
});

test('lists a revision with its time, reason and length, and states the retention rule', async () => {
  await openHistoryAfterEdit(LONG_TEXT, 'ㅇ');

  expect(screen.getByRole('button', { name: /Before a large deletion/ })).toHaveTextContent(
    /Today, 9:00\sAM.*5,000 characters.*4,999 more than now/,
  );
  expect(screen.getByText(/^All revisions are kept for 7 days/)).toBeOnTheScreen();
});

test('explains when revisions are taken while there is none', async () => {
  await openHistoryAfterEdit('', '첫 줄이다.');

  expect(screen.getByText('No revisions yet')).toBeOnTheScreen();
});

test.each(['ㅇ', ''])('undoes a restore over the text "%s"', async (editedText) => {
  const { readCommittedText } = await openRevisionAfterEdit(SHORT_TEXT, editedText);
  await pressButton('Restore this revision');

  await pressButton('Undo');

  expect(screen.getByLabelText('Body')).toHaveProp('defaultValue', editedText);
  expect(await readCommittedText()).toBe(editedText);
});

test('leaves no history screen below the Editor after a restore', async () => {
  await openRevisionAfterEdit(SHORT_TEXT, 'ㅇ');
  await pressButton('Restore this revision');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

test('returns to the restored text in the Editor when the history was opened from Revise', async () => {
  await openHistoryAfterEdit(SHORT_TEXT, 'ㅇ');
  await pressButton('Back');
  await pressButton('Revise');
  await pressButton('Revision history');
  await pressButton(/Before a large deletion/);

  await pressButton('Restore this revision');

  expect(screen.getByLabelText('Body')).toHaveProp('defaultValue', SHORT_TEXT);
});

test('shows the text that comes back and collapses the rest', async () => {
  await openRevisionAfterEdit(SHORT_TEXT, '첫 줄');

  expect(screen.getByLabelText(`Comes back: ${DELETED_PARAGRAPH}`)).toBeOnTheScreen();
  expect(screen.queryByText('첫 줄')).toBeNull();
});

test.each([
  ['button', '1 unchanged passage'],
  ['radio', 'Full text'],
])('shows unchanged text after a press on the %s "%s"', async (role, name) => {
  await openRevisionAfterEdit(SHORT_TEXT, '첫 줄');

  await pressByRole(role, name);

  expect(screen.getByText('첫 줄')).toBeOnTheScreen();
});

test('copies a revision', async () => {
  const { services } = await openRevisionAfterEdit(SHORT_TEXT, 'ㅇ');

  await pressButton('Copy this revision');

  expect(await services.clipboard.getText()).toBe(`A\n\n${SHORT_TEXT}`);
});

test('stays on Write home when the writer leaves during a delayed restore', async () => {
  const { services, readCommittedText } = await openRevisionAfterEdit(LONG_TEXT, 'ㅇ');
  services.disk.state = 'slow';
  await pressButton('Restore this revision');
  for (let screenCount = 3; screenCount > 0; screenCount -= 1) await pressButton('Back');

  await advanceTime(3 * SLOW_COMMIT_MS);

  expect(screen).toHavePathname('/');
  expect(await readCommittedText()).toBe(LONG_TEXT);
});
