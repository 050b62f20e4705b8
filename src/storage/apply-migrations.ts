import type { SqlDriver } from '@/platform/sql-driver';

import { runInTransaction } from './run-in-transaction';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Runs each pending migration in its own transaction. Migration N sets `user_version` to N. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const [versionRow] = await driver.executeStatement('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length)
    throw new NewerSchemaError(storedVersion, migrations.length);

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(driver, async () => {
      for (const statement of statements) await driver.executeStatement(statement);
      await driver.executeStatement(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
