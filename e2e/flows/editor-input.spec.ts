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

test('keeps the text and the caret when the color scheme changes', async ({ page }) => {
  const input = page.getByRole('textbox', { name: '본문' });
  await page.keyboard.type('눈이 온다');
  await page.keyboard.press('Home');
  const lightColor = await input.evaluate((element) => getComputedStyle(element).color);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(input).not.toHaveCSS('color', lightColor);
  await page.keyboard.type('첫');

  await expect(input).toHaveValue('첫눈이 온다');
});

test('keeps a sheet open after a double tap on its button', async ({ page }) => {
  await page.getByRole('button', { name: '더 보기' }).dblclick({ delay: 30 });

  await page.getByRole('button', { name: '지난 원고' }).click();

  await expect(page).toHaveURL(/history$/);
});
