import { getDrills } from '@/catalog/drills';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getSlotKeys } from '@/domain/skeleton';
import { getSettings } from '@/storage/settings-repository';

import { createWork, readSlotTexts, saveSlotTexts } from '../../../test/support/library-fixtures';
import { createTestServices } from '../../../test/support/test-services';
import { submitAnswer } from '../drills/submit-answer';
import { createDraft } from '../pieces/create-draft';
import { trashPiece } from '../trash/move-to-trash';
import { changeSettings } from './change-settings';
import { deleteAllData } from './delete-all-data';

const MARKER = '아무도 모르는 이야기';
const UNSAVED_TEXT = `${MARKER}를 더 적었다.`;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Stores `MARKER` in a work, the trash, a revision, an answer, an export and a pending save. */
async function createPopulatedServices() {
  const services = await createTestServices();
  const { pieceIds } = await createWork(services, 'story', MARKER, [MARKER, MARKER]);
  await trashPiece(services, pieceIds[0]);
  const pieceId = await createDraft(services, { genre: 'free' });
  await saveSlotTexts(services, pieceId, [`${MARKER}다.\n`.repeat(2000)]);
  services.clock.addTime({ hours: 1 });
  await saveSlotTexts(services, pieceId, [MARKER]);
  await submitAnswer(services, getDrills()[0], MARKER);
  await services.sharing.shareFile({ fileName: 'a.txt', mimeType: 'text/plain', content: MARKER });
  await services.reminders.scheduleReminder({ hour: 21, minute: 0 });
  const session = await services.pieceSessions.acquire(pieceId);
  session.setSlotText(getSlotKeys('free')[0], UNSAVED_TEXT);
  return { services, pieceId, session };
}

async function listPopulatedTables({ driver }) {
  const tableRows = await driver.executeStatement(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'sqlite_sequence'",
  );
  const tableNames = [];
  for (const [name] of tableRows) {
    if ((await driver.executeStatement(`SELECT 1 FROM ${name}`)).length > 0) tableNames.push(name);
  }
  return tableNames;
}

function isMarkerInFile({ driver }) {
  return Buffer.from(driver.exportFile()).includes(MARKER);
}

test('leaves only the settings row after a pending autosave is due', async () => {
  const { services } = await createPopulatedServices();

  await deleteAllData(services);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await listPopulatedTables(services)).toEqual(['settings']);
});

test('ignores a save that is queued behind the delete', async () => {
  const { services, session } = await createPopulatedServices();

  await Promise.all([deleteAllData(services), session.flush()]);

  expect(await listPopulatedTables(services)).toEqual(['settings']);
});

test('drops the in-memory session of a deleted piece', async () => {
  const { services, pieceId } = await createPopulatedServices();

  await deleteAllData(services);

  expect(await services.pieceSessions.acquire(pieceId)).toBeNull();
});

test('leaves no deleted text in the database file', async () => {
  const { services } = await createPopulatedServices();
  expect(isMarkerInFile(services)).toBe(true);

  expect(await deleteAllData(services)).toBe('deleted');

  expect(isMarkerInFile(services)).toBe(false);
});

test('empties tables that the schema does not declare, in spite of a foreign key cycle', async () => {
  const services = await createTestServices();
  for (const statement of [
    'CREATE TABLE notebooks (id PRIMARY KEY, first_note_id REFERENCES notes)',
    'CREATE TABLE notes (id PRIMARY KEY, notebook_id REFERENCES notebooks)',
    'INSERT INTO notebooks VALUES (1, NULL)',
    'INSERT INTO notes VALUES (1, 1)',
    'UPDATE notebooks SET first_note_id = 1',
  ]) {
    await services.driver.executeStatement(statement);
  }

  await deleteAllData(services);

  expect(await listPopulatedTables(services)).toEqual(['settings']);
});

test('deletes cached exports', async () => {
  const { services } = await createPopulatedServices();

  await deleteAllData(services);

  expect(services.sharing.sharedFiles).toEqual([]);
});

test('cancels the reminder', async () => {
  const { services } = await createPopulatedServices();

  await deleteAllData(services);

  expect(services.reminders.scheduledReminder).toBeNull();
});

test('resets every setting except the purchase', async () => {
  const services = await createTestServices();
  const purchase = { adFree: true, lastPurchaseCheck: '2027-03-01T00:00:00.000Z' };
  await changeSettings(services, {
    ...purchase,
    dailyGoal: 9,
    theme: 'dark',
    isReminderEnabled: true,
  });

  await deleteAllData(services);

  expect(await services.database.read(getSettings)).toEqual({ ...DEFAULT_SETTINGS, ...purchase });
});

test('reports a cache that could not be cleared', async () => {
  const { services } = await createPopulatedServices();
  jest.spyOn(services.sharing, 'deleteCachedFiles').mockRejectedValue(new Error('I/O error'));

  expect(await deleteAllData(services)).toBe('cleanupFailed');
});

describe('when the commit fails', () => {
  async function runFailingDelete(services) {
    services.disk.state = 'full';
    await expect(deleteAllData(services)).rejects.toThrow('disk is full');
    services.disk.state = 'working';
  }

  test('keeps the rows, the exports and the reminder', async () => {
    const { services } = await createPopulatedServices();
    const expectedTables = await listPopulatedTables(services);

    await runFailingDelete(services);

    expect(await listPopulatedTables(services)).toEqual(expectedTables);
    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(services.reminders.scheduledReminder).not.toBeNull();
  });

  test('still runs the pending autosave', async () => {
    const { services, pieceId } = await createPopulatedServices();

    await runFailingDelete(services);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await readSlotTexts(services, pieceId)).toEqual([UNSAVED_TEXT]);
  });
});

test('clears the skipped drills', async () => {
  const services = await createTestServices();
  services.skippedDrills.addDrill(getDrills()[0].id);

  await deleteAllData(services);

  expect(services.skippedDrills.store.getState().drillIds).toEqual([]);
});
