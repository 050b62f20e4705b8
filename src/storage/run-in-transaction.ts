import type { SqlDriver } from '@/platform/sql-driver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  callback: () => Promise<Result>,
): Promise<Result> {
  await driver.executeStatement('BEGIN');
  try {
    const result = await callback();
    await driver.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the failed ROLLBACK would hide `error`.
    await driver.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
