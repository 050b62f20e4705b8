import { screen } from 'expo-router/testing-library';

import { createPickedFile } from '../fakes/fake-file-picker';
import backupFixture from '../fixtures/backup-v1.json';
import { pressButton, pressByRole, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const BACKUP_TEXT = JSON.stringify(backupFixture);

async function openBackupScreen() {
  const services = await createTestServices();
  await renderApp(services, '/backup');
  return services;
}

async function chooseFile(file) {
  const services = await openBackupScreen();
  services.filePicker.nextFile = file;
  await pressButton('Choose a backup file');
  return services;
}

test('records the date of a backup that is saved to a directory', async () => {
  const services = await openBackupScreen();

  await pressButton('Save to a folder');

  expect(services.sharing.savedFiles).toMatchObject([
    { fileName: 'writing-training-backup-2027-03-10.json' },
  ]);
  expect(screen.getByText('Last saved to a folder: Today')).toBeOnTheScreen();
});

test('does not report a backup after the share sheet closes', async () => {
  await openBackupScreen();

  await pressButton('Share the file');

  expect(screen.getByText(/cannot tell whether the file was sent/)).toBeOnTheScreen();
  expect(screen.getByText('Not saved to a folder yet')).toBeOnTheScreen();
});

test('does not report a backup when the directory picker is cancelled', async () => {
  const services = await openBackupScreen();
  services.sharing.cancelsDirectoryPicker = true;

  await pressButton('Save to a folder');

  expect(screen.getByText('Not saved to a folder yet')).toBeOnTheScreen();
});

test('says that the backup failed when the file cannot be written', async () => {
  const services = await openBackupScreen();
  services.disk.state = 'full';

  await pressButton('Save to a folder');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The backup failed/);
});

test('shows what a file holds before restoring it', async () => {
  await chooseFile(createPickedFile('backup.json', BACKUP_TEXT));

  expect(screen.getByLabelText('Finished pieces: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Drafts: 1')).toBeOnTheScreen();
});

test('lists a restored draft on Write home', async () => {
  await chooseFile(createPickedFile('backup.json', BACKUP_TEXT));

  await pressButton('Restore');
  await pressButton('Close sheet');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^자전거, Essay/ })).toBeOnTheScreen();
});

test.each(['Write', 'Works'])(
  'leads from the empty %s tab to a restored shelf',
  async (tabName) => {
    const services = await createTestServices();
    services.filePicker.nextFile = createPickedFile('backup.json', BACKUP_TEXT);
    await renderApp(services);
    await pressByRole('tab', tabName);
    await pressButton('Restore from a backup');
    await pressButton('Choose a backup file');
    await pressButton('Restore');

    await pressButton('See my writing');

    expect(screen.getByText('2 works · 3 finished pieces')).toBeOnTheScreen();
  },
);

test('lists only the merge outcomes that occurred', async () => {
  await chooseFile(createPickedFile('backup.json', BACKUP_TEXT));

  await pressButton('Restore');

  expect(screen.getByLabelText(/: \d+ pieces?$/)).toHaveAccessibleName('Added: 4 pieces');
});

test('keeps the chosen file for a retry when the restore fails', async () => {
  const services = await chooseFile(createPickedFile('backup.json', BACKUP_TEXT));
  services.disk.state = 'full';

  await pressButton('Restore');

  expect(screen.getByText(/^The restore failed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

test.each([
  ['truncated', BACKUP_TEXT.slice(0, 500), /cut off/],
  ['foreign', '{"notes":[]}', /not a backup file/],
  ['newer', JSON.stringify({ ...backupFixture, version: 2 }), /newer version/],
])('names the cause when it refuses a %s file', async (_, content, expectedMessage) => {
  await chooseFile(createPickedFile('backup.json', content));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('refuses a file over 100 MB without reading it', async () => {
  const readBytes = jest.fn();

  await chooseFile({ fileName: 'video.json', sizeBytes: 100 * 1024 * 1024 + 1, readBytes });

  expect(screen.getByRole('alert')).toHaveTextContent(/over 100 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});
