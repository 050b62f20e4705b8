import { test } from '../support/preview-test';

test('captures the trash', async ({ page, preview, t }) => {
  async function deleteWork(name: RegExp, choice: string) {
    await preview.pressButton(name);
    await preview.pressButton(t('common.more'));
    await preview.pressButton(t('works.delete.action'));
    await page.getByText(choice, { exact: true }).click();
    await page.getByRole('alert').click();
  }

  await preview.open('/works?sample=usual');
  await deleteWork(/^부엌의 계절,/, t('works.delete.deletePieces'));
  await deleteWork(/^빈 의자,/, t('works.delete.keepPieces'));
  await preview.pressButton(/^밤의 정류장,/);
  await preview.pressButton(t('works.piece.menu', { title: '분실물' }));
  await preview.pressButton(t('works.piece.delete'));
  await page.getByRole('alert').click();
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('works.shelfMenu'));
  await preview.pressButton(t('trash.title'));
  await preview.captureScreen('trash-items');
  await preview.pressButton(t('trash.emptyTrash'));
  await preview.captureScreen('trash-confirm');
  await preview.pressButton(t('common.delete'));
  await preview.captureScreen('trash-empty');
});
