import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlDriver } from '@/platform/sql-driver';

export interface SqlJsDriver extends SqlDriver {
  /** Returns the bytes of the database file. Rolls back an open transaction, as a crash would. */
  exportFile(): Uint8Array;
}

const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

/** `export` reopens the connection, which resets its pragmas. */
function exportKeepingPragmas(connection: Database): Uint8Array {
  const statements = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${Number(connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0])}`,
  );
  const fileBytes = connection.export();
  statements.forEach((statement) => connection.exec(statement));
  return fileBytes;
}

/** Opens real SQLite in memory, on a copy of `fileBytes` or on an empty database. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, fileBytes?: Uint8Array): SqlJsDriver {
  const connection = new sqlJs.Database(fileBytes && new Uint8Array(fileBytes));
  return {
    executeStatement: async (statement, parameters) =>
      connection.exec(statement, parameters)[0]?.values ?? [],
    exportFile: () => exportKeepingPragmas(connection),
  };
}
