import { test } from '../support/preview-test';

test('captures the empty shelf and a first finish', async ({ page, preview, t }) => {
  await preview.open('/works');
  await preview.captureScreen('works-empty');
  await preview.pressButton(t('works.empty.action'));
  await preview.pressButton(t('write.newDraft'));
  await preview.pressButton(t('common.genre.free'));
  await page.getByRole('textbox').last().fill('오늘은 한 정거장 먼저 내려서 걸었다.');
  await preview.pressButton(t('editor.finishPiece'));
  await preview.pressButton(t('finish.confirm'));
  await preview.captureScreen('finish-title-required');
  await page.getByLabel(t('works.titleField.label')).fill('퇴근길에 주운 것들');
  await preview.captureScreen('finish-new-work');
  await preview.pressButton(t('finish.confirm'));
  await page.getByText(t('works.finished')).waitFor();
  await preview.captureScreen('work-finished');
});

test('captures the shelf, a work and its sheets', async ({ page, preview, t }) => {
  await preview.open('/works?sample=usual');
  await preview.captureScreen('works-shelf');
  await preview.pressButton(t('works.shelfMenu'));
  await preview.captureScreen('works-menu');
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(/^밤의 정류장,/);
  await preview.captureScreen('work-detail');
  await preview.pressButton(t('common.more'));
  await preview.captureScreen('work-menu');
  await preview.pressButton(t('works.rename.action'));
  await preview.captureScreen('work-rename');
  await preview.pressButton(t('common.cancel'));
  await preview.pressButton(t('common.more'));
  await preview.pressButton(t('works.delete.action'));
  await preview.captureScreen('work-delete');
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(t('works.export.action'));
  await preview.captureScreen('work-export');
  await preview.setStandInState('disk', 'full');
  await page.getByText(t('works.export.txt')).click();
  await preview.captureScreen('work-export-failed');
});

test('captures reading and moving a piece', async ({ page, preview, t }) => {
  await preview.open('/works?sample=usual');
  await preview.pressButton(/^빈 의자,/);
  await preview.captureScreen('work-poem');
  await preview.pressButton(t('works.read'));
  await preview.captureScreen('work-reader-poem');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  await preview.pressButton(/^밤의 정류장,/);
  await preview.pressButton(t('works.readAll'));
  await preview.captureScreen('work-reader');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(/^1\. 분실물/);
  await preview.captureScreen('work-chapter');
  await page.getByText(t('works.reader.next')).scrollIntoViewIfNeeded();
  await preview.captureScreen('work-chapter-end');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('works.piece.menu', { title: '우산 두 개' }));
  await preview.captureScreen('work-piece-menu');
  await preview.pressButton(t('works.reorder.title'));
  await preview.captureScreen('work-reorder');
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(t('works.piece.menu', { title: '우산 두 개' }));
  await preview.pressButton(t('works.move.title'));
  await preview.captureScreen('work-move-piece');
});

test('captures long and Latin titles', async ({ preview, t }) => {
  await preview.open('/works?sample=long');
  await preview.captureScreen('works-long');
  await preview.pressButton(/^비가 그치고/);
  await preview.captureScreen('work-long');
  await preview.pressButton(t('works.readAll'));
  await preview.captureScreen('work-reader-long');
  await preview.open('/piece/story-work-3/finish?sample=usual');
  await preview.captureScreen('finish-existing-work');
});
