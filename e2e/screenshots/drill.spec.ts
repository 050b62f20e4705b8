import { fillModelAnswer } from '../support/drill-actions';
import { test } from '../support/preview-test';

test('captures a first session', async ({ page, preview, t }) => {
  await preview.open('/drill');
  await preview.captureScreen('drill-home-empty');
  await preview.pressButton(new RegExp(`^${t('common.drillTechnique.active-voice')},`));
  await preview.captureScreen('drill-lesson');
  await preview.pressButton(t('drill.lesson.start'));
  await preview.captureScreen('drill-answer');
  await fillModelAnswer(page);
  await preview.pressButton(t('drill.answer.submit'));
  await preview.captureScreen('drill-passed');
  await preview.pressButton(t('drill.result.next'));
  const source = await page.getByRole('textbox').inputValue();
  await page.getByRole('textbox').fill(source.replace(/^\S+ \S+/, '그것은'));
  await preview.pressButton(t('drill.answer.submit'));
  await preview.captureScreen('drill-failed');
  await preview.pressButton(t('drill.result.tryAgain'));
  await preview.captureScreen('drill-try-again');
  await preview.pressButton(t('drill.answer.skip'));
  for (let index = 0; index < 2; index += 1) {
    await fillModelAnswer(page);
    await preview.pressButton(t('drill.answer.submit'));
    await preview.pressButton(t('drill.result.next'));
  }
  await preview.pressButton(t('drill.answer.skip'));
  await preview.captureScreen('drill-summary');
});

test('captures progress, a long drill and its errors', async ({ page, preview, t }) => {
  await preview.open('/drill?sample=usual');
  await preview.captureScreen('drill-home');
  await preview.pressButton(new RegExp(`^${t('common.drillTechnique.splitting')},`));
  await preview.captureScreen('drill-limits');
  await preview.pressButton(t('drill.lesson.open'));
  await preview.captureScreen('drill-lesson-sheet');
  await preview.pressButton(t('common.closeSheet'));
  await preview.setStandInState('disk', 'full');
  await fillModelAnswer(page);
  await preview.pressButton(t('drill.answer.submit'));
  await preview.captureScreen('drill-save-failed');
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('common.retry'));
  await preview.pressButton(t('drill.result.tryAgain'));
  await page.getByRole('textbox').fill('문장이 끝없이 이어지고 '.repeat(40));
  await preview.captureScreen('drill-too-long');
  await preview.pressButton(t('drill.answer.skip'));
  await preview.captureScreen('drill-skip-dialog');
  await preview.pressButton(t('common.cancel'));
  await preview.pressButton(t('drill.session.close'));
  await preview.captureScreen('drill-leave-dialog');
});

test('captures five passed drills offline', async ({ page, preview, t }) => {
  await preview.open('/drill?network=offline');
  await preview.captureScreen('drill-home-offline');
  await preview.pressButton(new RegExp(`^${t('common.drillTechnique.redundancy')},`));
  await preview.pressButton(t('drill.lesson.start'));
  for (let index = 0; index < 5; index += 1) {
    await fillModelAnswer(page);
    await preview.pressButton(t('drill.answer.submit'));
    await preview.pressButton(t('drill.result.next'));
  }
  await preview.captureScreen('drill-summary-offline');
  await preview.pressButton(t('common.done'));
  await page.getByText(t('growth.milestone.firstGoal')).waitFor();
  await preview.captureScreen('drill-home-done');
});
