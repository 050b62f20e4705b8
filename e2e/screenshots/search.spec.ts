import { expect } from '@playwright/test';

import { test } from '../support/preview-test';

test('captures search', async ({ page, preview, t }) => {
  const input = page.getByLabel(t('search.label'));
  await preview.open('/search?sample=usual');
  await preview.captureScreen('search-no-query');
  await input.fill('코끼리');
  await preview.captureScreen('search-no-match');
  await input.fill('페달');
  await preview.pressButton(/^아버지의 자전거.*페달/);
  await preview.captureScreen('search-opened');
  expect(await page.evaluate(() => String(getSelection()))).toBe('페달');
  await preview.pressButton(t('common.back'));
  await page.getByRole('button', { name: /페달/ }).waitFor();
  await input.fill('밤');
  await preview.captureScreen('search-results');
});

test('captures results with long titles', async ({ page, preview, t }) => {
  await preview.open('/search?sample=long');
  await page.getByLabel(t('search.label')).fill('버스');
  await preview.captureScreen('search-long');
});
