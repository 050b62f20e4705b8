import { Buffer } from 'node:buffer';

import backup from '../../test/fixtures/backup-v1.json';
import { test } from '../support/preview-test';

test('captures backup and restore', async ({ page, preview, t }) => {
  async function chooseFile(content: object) {
    const fileChooser = page.waitForEvent('filechooser');
    await preview.pressButton(t('backup.restore.chooseFile'));
    const buffer = Buffer.from(JSON.stringify(content));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  }

  await preview.open('/backup');
  await preview.captureScreen('backup');
  await preview.pressButton(t('backup.create.save'));
  await preview.captureScreen('backup-saved');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('backup.newPhone.link'));
  await preview.captureScreen('restore');
  await chooseFile({ format: 'other-app' });
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await preview.captureScreen('restore-refused');
  await chooseFile({ ...backup, settings: { ...backup.settings, theme: 'system' } });
  await preview.captureScreen('restore-preview');
  await preview.setStandInState('disk', 'full');
  await preview.pressButton(t('backup.restore.confirm'));
  await preview.captureScreen('restore-failed');
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('backup.restore.confirm'));
  await preview.captureScreen('restore-summary');
});
