import { test } from '../support/preview-test';

test('captures backup and restore', async ({ page, preview, t }) => {
  async function chooseFile(filePath: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await preview.pressButton(t('backup.restore.chooseFile'));
    await (await fileChooser).setFiles(filePath);
  }

  await preview.open('/backup');
  await preview.captureScreen('backup');
  await preview.pressButton(t('backup.create.save'));
  await preview.captureScreen('backup-saved');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('backup.newPhone.link'));
  await preview.captureScreen('restore');
  await chooseFile('package.json');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await preview.captureScreen('restore-refused');
  await chooseFile('test/fixtures/backup-v1.json');
  await preview.captureScreen('restore-preview');
  await preview.setStandInState('disk', 'full');
  await preview.pressButton(t('backup.restore.confirm'));
  await preview.captureScreen('restore-failed');
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('backup.restore.confirm'));
  await preview.captureScreen('restore-summary');
});
