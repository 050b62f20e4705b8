import type { SqlDriver } from '@/platform/sql-driver';

export const DISK_STATES = ['working', 'slow', 'full', 'unreadable', 'newer-schema'] as const;
export const SLOW_COMMIT_MS = 3000;

export interface FakeDisk {
  state: (typeof DISK_STATES)[number];
}

/** Returns a driver whose statements are delayed or fail according to `disk.state`. */
export function attachFakeDisk(driver: SqlDriver, disk: FakeDisk): SqlDriver {
  return {
    async executeStatement(statement, parameters) {
      if (disk.state === 'unreadable' && /^select/i.test(statement))
        throw new Error('disk I/O error');
      if (disk.state === 'newer-schema' && statement === 'PRAGMA user_version') return [[999]];
      if (statement === 'COMMIT' && disk.state === 'full')
        throw new Error('database or disk is full');
      if (statement === 'COMMIT' && disk.state === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_COMMIT_MS));
      }
      return driver.executeStatement(statement, parameters);
    },
  };
}
