import { expect } from '@playwright/test';

import { test } from '../support/preview-test';

const PARAGRAPH = `${'눈이 온다. '.repeat(650)}끝.`;

test.beforeEach(async ({ page, preview }) => {
  await preview.open('/');
  await preview.pressButton('새 글');
  await preview.pressButton('자유 글');
  await page.getByRole('textbox', { name: '본문' }).click();
  await page.keyboard.insertText(`${PARAGRAPH}\n${PARAGRAPH}`);
  await expect(page.getByRole('textbox', { name: '2번째 부분' })).toBeFocused();
});

test('continues typing at the end of a long paste', async ({ page }) => {
  await page.keyboard.type('!');

  await expect(page.getByRole('textbox', { name: '2번째 부분' })).toHaveValue(`${PARAGRAPH}!`);
});

test('continues typing at the boundary after a join', async ({ page, preview }) => {
  const input = page.getByRole('textbox', { name: '본문', exact: true });
  await preview.pressButton(/이어 붙이기$/);
  await expect(input).toBeFocused();

  await page.keyboard.type('첫');

  await expect(input).toHaveValue(`${PARAGRAPH}\n첫${PARAGRAPH}`);
});
