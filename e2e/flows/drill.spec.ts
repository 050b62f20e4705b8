import { expect } from '@playwright/test';

import { getDrills } from '@/catalog/drills';

import { fillModelAnswer } from '../support/drill-actions';
import { test } from '../support/preview-test';

test('grades a syllable that is still being composed on Submit', async ({ page, preview, t }) => {
  const answer = getDrills()[0].modelAnswer.replace(/\.$/, '');
  const devtools = await page.context().newCDPSession(page);
  await preview.open('/drill-session');
  await preview.pressButton(t('drill.lesson.start'));
  await page.getByRole('textbox').fill(answer.slice(0, -1));
  await devtools.send('Input.imeSetComposition', {
    text: answer.slice(-1),
    selectionStart: 1,
    selectionEnd: 1,
  });

  await preview.pressButton(t('drill.answer.submit'));

  await expect(page.getByLabel(answer, { exact: true })).toBeVisible();
  await expect(page.getByText(t('drill.result.passed'))).toBeVisible();
});

test('keeps a session done offline after a reload', async ({ page, preview, t }) => {
  const card = page.getByRole('button', { name: t('common.drillTechnique.redundancy') });
  await preview.open('/drill?network=offline');
  await card.click();
  await preview.pressButton(t('drill.lesson.start'));
  await preview.pressButton(t('drill.answer.submit'));
  await expect(page.getByText(t('drill.result.failed'))).toBeVisible();
  await preview.pressButton(t('drill.result.tryAgain'));

  for (let index = 0; index < 5; index += 1) {
    await fillModelAnswer(page);
    await page.getByRole('button', { name: t('drill.answer.submit') }).dblclick();
    await expect(page.getByText(t('drill.result.passed'))).toBeInViewport();
    await page.getByRole('button', { name: t('drill.result.next') }).dblclick();
  }
  const summaryTitle = t('drill.summary.allPassed.title', { drillCount: 5 });
  await expect(page.getByText(summaryTitle)).toBeVisible();
  await expect(page.getByText('Test ad')).toHaveCount(0);
  await preview.pressButton(t('common.done'));
  await expect(page).toHaveURL(/\/drill(\?|$)/);
  await page.reload();

  await expect(card).toContainText('5/51', { timeout: 120_000 });
  await expect(card).toContainText(t('drill.card.accuracy', { percent: 83 }));
});
