export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Executes exactly one statement and returns its rows, each an array of column values. */
  executeStatement(statement: string, parameters?: SqlValue[]): Promise<unknown[][]>;
}
