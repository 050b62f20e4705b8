import { deleteAllRows, vacuumDatabase } from '@/storage/clear-database';
import { getSettings, updateSettings } from '@/storage/settings-repository';

import type { AppServices } from '../app-services';

/** `cleanupFailed`: the rows are deleted, but cached files, free pages or the reminder may remain. */
export type DeleteAllOutcome = 'deleted' | 'cleanupFailed';

/** Deletes everything except the record of the purchase. A rejection leaves everything as it was. */
export async function deleteAllData({
  database,
  pieceSessions,
  reminders,
  sharing,
  skippedDrills,
}: AppServices): Promise<DeleteAllOutcome> {
  await database.write(async (connection) => {
    const { adFree, lastPurchaseCheck } = await getSettings(connection);
    await deleteAllRows(connection);
    await updateSettings(connection, { adFree, lastPurchaseCheck });
  });
  // Follows the commit, so that a failed delete keeps unsaved text. A queued save finds no piece.
  pieceSessions.discardAll();
  skippedDrills.removeAllDrills();

  const cleanupResults = await Promise.allSettled([
    sharing.deleteCachedFiles(),
    reminders.cancelReminder(),
    // `read` is the queue entry that opens no transaction.
    database.read(vacuumDatabase),
  ]);
  return cleanupResults.some(({ status }) => status === 'rejected') ? 'cleanupFailed' : 'deleted';
}
