import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { test } from '../support/preview-test';

const NOVEL_NAME = /^비가 그치고/;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function downloadFile(page: Page, buttonText: string) {
  const download = page.waitForEvent('download');
  await page.getByText(buttonText, { exact: true }).click();
  return (await download).path();
}

async function exportWork(page: Page, t: TFunction) {
  await pressButton(page, t('works.export.action'));
  return readFile(await downloadFile(page, t('works.export.md')), 'utf8');
}

test('exports a reordered novel unchanged after a restore on a new device', async ({
  browser,
  page,
  preview,
  t,
}) => {
  await preview.open('/works?sample=long');
  await pressButton(page, NOVEL_NAME);
  await pressButton(page, /^30장\..* 순서 바꾸기$/);
  await pressButton(page, t('works.reorder.action.top'));
  await pressButton(page, t('common.closeSheet'));
  const expectedText = await exportWork(page, t);
  await pressButton(page, t('common.back'));
  await pressButton(page, t('works.shelfMenu'));
  await pressButton(page, t('backup.title'));
  const backupPath = await downloadFile(page, t('backup.create.save'));

  // This page has a context of its own, and so an empty database.
  const newPage = await browser.newPage();
  await newPage.routeWebSocket(/./, () => undefined);
  await newPage.goto('/');
  await pressButton(newPage, t('backup.newPhone.link'));
  const fileChooser = newPage.waitForEvent('filechooser');
  await pressButton(newPage, t('backup.restore.chooseFile'));
  await (await fileChooser).setFiles(backupPath);
  await pressButton(newPage, t('backup.restore.confirm'));
  await pressButton(newPage, t('backup.summary.open'));
  await pressButton(newPage, NOVEL_NAME);

  expect(expectedText.match(/^## \d+장/gm).slice(0, 2)).toEqual(['## 30장', '## 1장']);
  expect(await exportWork(newPage, t)).toBe(expectedText);
  await newPage.close();
});
