import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '@/domain/create-task-queue';
import type { SqlDriver } from '@/platform/sql-driver';

import { applyMigrations } from './apply-migrations';
import migrations from './migrations/statements.json';
import { runInTransaction } from './run-in-transaction';

/** The query builder that `Database` passes to one queued callback at a time. */
export type Connection = SqliteRemoteDatabase;

/**
 * Serializes all access in call order. Awaiting `read` or `write` inside a callback deadlocks, so
 * repositories take the `Connection`.
 */
export interface Database {
  read<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs `callback` in a transaction, and rolls it back if `callback` rejects. */
  write<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write. Returns the unsubscriber. */
  subscribeToWrites(listener: () => void): () => void;
}

/** Migrates the database behind `driver`. Rejects with `NewerSchemaError` for a newer schema. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // With foreign keys on, a migration that rebuilds a table would cascade-delete its child rows.
  await driver.executeStatement('PRAGMA foreign_keys = OFF');
  await applyMigrations(driver, migrations);
  await driver.executeStatement('PRAGMA foreign_keys = ON');
  // Overwrites deleted text with zeros, so that it does not remain in the file's free pages.
  await driver.executeStatement('PRAGMA secure_delete = ON');

  // Repositories select arrays of rows; drizzle's single-row `get` method is not supported.
  const connection = drizzle(
    async (statement, parameters) => ({
      rows: await driver.executeStatement(statement, parameters),
    }),
    undefined, // No batch callback. `casing` is read only from the third argument.
    { casing: 'snake_case' },
  );
  const writeListeners = new Set<() => void>();
  const enqueueTask = createTaskQueue();

  return {
    read: (callback) => enqueueTask(() => callback(connection)),
    async write(callback) {
      const result = await enqueueTask(() => runInTransaction(driver, () => callback(connection)));
      writeListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
