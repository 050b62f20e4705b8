import { test } from '../support/preview-test';

test('captures the trash', async ({ page, preview, t }) => {
  await preview.open('/trash?sample=long');
  await preview.captureScreen('trash-empty');
  await preview.pressButton(t('common.back'));
  await page
    .getByRole('button', { name: t('write.draftMenu', { title: '' }).trim() })
    .first()
    .click();
  await preview.pressButton(t('write.deleteDraft'));
  await page.getByText(t('common.piece.trashed')).waitFor();
  await preview.open('/trash');
  await preview.captureScreen('trash-items');
  await preview.pressButton(t('trash.emptyTrash'));
  await preview.captureScreen('trash-confirm');
});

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
  await chooseFile('package.json');
  await preview.captureScreen('backup-refused');
  await chooseFile('test/fixtures/backup-v1.json');
  await preview.captureScreen('backup-preview');
  await preview.pressButton(t('backup.restore.confirm'));
  await preview.captureScreen('backup-restored');
});
