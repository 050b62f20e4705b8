import { test } from '../support/preview-test';

test('captures Growth on a fresh install and the first met goal', async ({ page, preview, t }) => {
  await page.clock.install();
  await preview.open('/growth');
  await preview.captureScreen('growth-empty');
  await preview.pressButton(t('growth.goal.remaining', { count: 1 }));
  await preview.pressButton(new RegExp(t('write.prompt.title')));
  await page.getByRole('textbox').last().fill('비가 왔다.');
  await preview.pressButton(t('common.back'));
  await page.getByRole('alert').waitFor();
  // The toast would expire before the second capture.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1500);
  await preview.captureScreen('growth-goal-met');
});

test('captures Growth with a history', async ({ page, preview, t }) => {
  await preview.open('/growth?sample=usual');
  await preview.captureScreen('growth');
  await page.getByText(t('common.drillTechnique.verbs')).scrollIntoViewIfNeeded();
  await preview.captureScreen('growth-chart');
});
