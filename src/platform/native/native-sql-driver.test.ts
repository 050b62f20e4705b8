import { type DB, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

import { openDatabase } from '@/storage/database';
import { getSettings, updateSettings } from '@/storage/settings-repository';

import { openTestDriver } from '../../../test/support/test-services';
import type { SqlValue } from '../sql-driver';
import { createServiceLoader } from './create-service-loader';
import { openNativeSqlDriver } from './native-sql-driver';

jest.mock('@op-engineering/op-sqlite', () => ({ IOS_LIBRARY_PATH: '/Library', open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: { ios: { excludeFromBackupKey: jest.fn() } },
}));

const { excludeFromBackupKey } = jest.mocked(blobUtil.ios);
let openConnectionCount: number;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  openConnectionCount = 0;
  const sqlite = await openTestDriver();
  jest.mocked(open).mockImplementation(() => {
    openConnectionCount += 1;
    return {
      executeRaw: async (statement: string, parameters: SqlValue[]) => ({
        rawRows: await sqlite.executeStatement(statement, parameters),
      }),
      close: () => (openConnectionCount -= 1),
    } as unknown as DB;
  });
});

describe('openNativeSqlDriver', () => {
  test('migrates, writes and reads the database', async () => {
    const database = await openDatabase(await openNativeSqlDriver());

    await database.write((connection) =>
      updateSettings(connection, { dailyGoal: 7, adFree: true }),
    );

    expect(await database.read(getSettings)).toMatchObject({ dailyGoal: 7, adFree: true });
  });

  test('keeps temporary storage in memory', async () => {
    const driver = await openNativeSqlDriver();

    expect(await driver.executeStatement('PRAGMA temp_store')).toEqual([[2]]);
  });

  test('excludes the directory of the database from iOS backup', async () => {
    await openNativeSqlDriver();

    expect(open).toHaveBeenCalledWith(expect.objectContaining({ location: 'database' }));
    expect(excludeFromBackupKey).toHaveBeenCalledWith('/Library/database');
  });

  test('does not call the iOS-only package on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await openNativeSqlDriver();

    expect(excludeFromBackupKey).not.toHaveBeenCalled();
  });

  test('closes the connection when the backup exclusion fails', async () => {
    excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));

    await expect(openNativeSqlDriver()).rejects.toThrow('EUNSPECIFIED');
    expect(openConnectionCount).toBe(0);
  });
});

describe('createServiceLoader', () => {
  test('holds one connection after a failed start and a retry', async () => {
    const createServices = jest
      .fn()
      .mockRejectedValueOnce(new Error('disk I/O error'))
      .mockResolvedValue('services');
    const loadServices = createServiceLoader(createServices);
    await expect(loadServices()).rejects.toThrow('disk I/O error');

    expect(await loadServices()).toBe('services');
    expect(openConnectionCount).toBe(1);
  });

  test('returns the same services when the root component remounts', async () => {
    const loadServices = createServiceLoader(async () => ({}));

    expect(await loadServices()).toBe(await loadServices());
  });
});
