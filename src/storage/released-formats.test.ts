import { readFileSync } from 'node:fs';

import backupFixture from '../../test/fixtures/backup-v1.json';
import {
  createBackupText,
  dumpTables,
  restoreBackupText,
} from '../../test/support/backup-fixtures';
import { createTestServices } from '../../test/support/test-services';
import { listTrashItems } from './trash-repository';

// The fixtures hold the same library in the released formats. They are never regenerated.

function openDatabaseFixture() {
  return createTestServices({ fileBytes: readFileSync('test/fixtures/database-v1.sqlite') });
}

async function expectFixtureLibrary(services) {
  const backup = JSON.parse(await createBackupText(services));
  expect(backup).toMatchObject({ ...backupFixture, createdAt: expect.any(String) });
}

test('opens the library, learning records and settings of a version 1 database', async () => {
  await expectFixtureLibrary(await openDatabaseFixture());
});

test('opens the trash, revisions and purchase of a version 1 database', async () => {
  const services = await openDatabaseFixture();

  expect(await services.database.read(listTrashItems)).toMatchObject([{ title: '지운 메모' }]);
  expect((await dumpTables(services)).revisions).toHaveLength(3);
  expect(services.initialSettings.adFree).toBe(true);
});

test('restores a version 1 backup file', async () => {
  const services = await createTestServices();

  await restoreBackupText(services, readFileSync('test/fixtures/backup-v1.json', 'utf8'));

  await expectFixtureLibrary(services);
});
