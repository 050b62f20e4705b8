import { IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { SqlDriver } from '../sql-driver';

// A directory of its own, so that the backup exclusion also covers the rollback journal.
const DATABASE_DIRECTORY = 'database';
const DATABASE_FILE_NAME = 'writing-training.sqlite';

interface NativeSqlDriver extends SqlDriver {
  closeConnection(): void;
}

/** Android declares its exclusion in the manifest. */
async function excludeDatabaseFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The package is linked on iOS only, and throws on import elsewhere.
    const blobUtil: typeof import('react-native-blob-util') = require('react-native-blob-util');
    await blobUtil.default.ios.excludeFromBackupKey(`${IOS_LIBRARY_PATH}/${DATABASE_DIRECTORY}`);
  }
}

/** Opens the database file and excludes it from OS backup. A rejection leaves no connection open. */
export async function openNativeSqlDriver(): Promise<NativeSqlDriver> {
  const connection = open({ name: DATABASE_FILE_NAME, location: DATABASE_DIRECTORY });
  try {
    await excludeDatabaseFromBackup();
    // VACUUM and large sorts need temporary storage, and op-sqlite sets no directory for it on Android.
    await connection.executeRaw('PRAGMA temp_store = MEMORY', []);
  } catch (error) {
    connection.close();
    throw error;
  }
  return {
    executeStatement: async (statement, parameters = []) =>
      (await connection.executeRaw(statement, parameters)).rawRows,
    closeConnection: () => connection.close(),
  };
}
