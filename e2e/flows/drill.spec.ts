import { expect } from '@playwright/test';

import { fillModelAnswer } from '../support/drill-actions';
import { test } from '../support/preview-test';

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
  const summaryTitle = t('drill.summary.title', { passedCount: 5, drillCount: 5 });
  await expect(page.getByText(summaryTitle)).toBeVisible();
  await expect(page.getByText('Test ad')).toHaveCount(0);
  await preview.pressButton(t('common.done'));
  await expect(page).toHaveURL(/\/drill(\?|$)/);
  await page.reload();

  await expect(card).toContainText('5/51', { timeout: 120_000 });
  await expect(card).toContainText(t('drill.card.accuracy', { percent: 83 }));
});
