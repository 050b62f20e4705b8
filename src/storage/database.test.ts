import { openTestDriver } from '../../test/support/test-services';
import { applyMigrations, NewerSchemaError } from './apply-migrations';
import { openDatabase } from './database';
import { dailyLogs, slotTexts } from './schema';

const insertLog = (connection, date) =>
  connection.insert(dailyLogs).values({ date, drillsDone: 0, sentencesWritten: 0, goalMet: false });

async function readDates(database) {
  const logs = await database.read((connection) => connection.select().from(dailyLogs));
  return logs.map((log) => log.date);
}

test('rolls back a failed write and commits the one that overlaps it', async () => {
  const database = await openDatabase(await openTestDriver());

  await Promise.allSettled([
    database.write(async (connection) => {
      await insertLog(connection, '2027-03-01');
      throw new Error('injected failure');
    }),
    database.write((connection) => insertLog(connection, '2027-03-02')),
  ]);

  expect(await readDates(database)).toEqual(['2027-03-02']);
});

test('enforces foreign keys', async () => {
  const database = await openDatabase(await openTestDriver());

  const result = database.write((connection) =>
    connection
      .insert(slotTexts)
      .values({ pieceId: 'missing', slotKey: 'body', text: '', searchText: '' }),
  );

  await expect(result).rejects.toHaveProperty('cause.message', 'FOREIGN KEY constraint failed');
});

test('reports a full disk, and not the rollback that follows it', async () => {
  const driver = await openTestDriver();
  const database = await openDatabase(driver);
  await driver.executeStatement('PRAGMA max_page_count = 1');

  const result = database.write((connection) => insertLog(connection, 'x'.repeat(100_000)));

  await expect(result).rejects.toHaveProperty('cause.message', 'database or disk is full');
});

test('refuses a newer schema and leaves the file unchanged', async () => {
  const driver = await openTestDriver();
  await driver.executeStatement('PRAGMA user_version = 999');
  const expectedBytes = driver.exportFile();

  await expect(openDatabase(driver)).rejects.toThrow(NewerSchemaError);

  expect(driver.exportFile()).toEqual(expectedBytes);
});

test('runs only the pending migrations', async () => {
  const driver = await openTestDriver();
  const firstMigration = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('first')"];
  await applyMigrations(driver, [firstMigration]);

  await applyMigrations(driver, [firstMigration, ["INSERT INTO notes VALUES ('second')"]]);

  expect(await driver.executeStatement('SELECT text FROM notes')).toEqual([['first'], ['second']]);
});

test('rolls back a failed migration together with its version', async () => {
  const driver = await openTestDriver();

  await expect(
    applyMigrations(driver, [['CREATE TABLE notes (text)'], ['DROP TABLE notes', 'INVALID']]),
  ).rejects.toThrow();

  expect(await driver.executeStatement('PRAGMA user_version')).toEqual([[1]]);
  expect(await driver.executeStatement('SELECT count(*) FROM notes')).toEqual([[0]]);
});
