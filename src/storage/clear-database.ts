import { sql } from 'drizzle-orm';

import type { Connection } from './database';

/** Empties every table. SQLite supplies their names, so a table added later is included. */
export async function deleteAllRows(connection: Connection): Promise<void> {
  // Foreign keys are checked at the commit, so the order of the tables does not matter.
  await connection.run(sql`PRAGMA defer_foreign_keys = ON`);
  const tableRows = await connection.values<[string]>(sql`
    select name from pragma_table_list
    where schema = 'main' and type in ('table', 'virtual') and name not glob 'sqlite_*'`);
  for (const [tableName] of tableRows) {
    await connection.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}

/** Rebuilds the database file without its free pages. It cannot run in a transaction. */
export async function vacuumDatabase(connection: Connection): Promise<void> {
  await connection.run(sql`VACUUM`);
}
