import { expect } from '@playwright/test';

import { test } from '../support/preview-test';

test.beforeEach(async ({ page, preview }) => {
  await preview.open('/');
  await preview.pressButton('새 글');
  await preview.pressButton('자유 글');
  await page.getByRole('textbox', { name: '본문' }).click();
});

test('keeps a Korean composition intact across an autosave', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  const setComposition = (text: string) =>
    devtools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });

  await setComposition('ㅎ');
  await setComposition('하');
  await page.getByText('저장됨').waitFor();
  await setComposition('한');
  await devtools.send('Input.insertText', { text: '한' });

  await expect(page.getByRole('textbox', { name: '본문' })).toHaveValue('한');
});

test('types inside and then after quotation marks from the accessory bar', async ({
  page,
  preview,
}) => {
  await preview.pressButton('큰따옴표');
  await page.keyboard.type('가자.');
  await preview.pressButton('큰따옴표');
  await page.keyboard.type(' 하고 말했다.');

  await expect(page.getByRole('textbox', { name: '본문' })).toHaveValue('“가자.” 하고 말했다.');
});
