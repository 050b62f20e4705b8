import { expect, type Locator, type Page } from '@playwright/test';

import { test } from '../support/preview-test';

const LONG_PRESS_MS = 900;

async function dragRow(page: Page, handle: Locator, targetRow: Locator) {
  await handle.hover();
  const handleBox = await handle.boundingBox();
  const targetBox = await targetRow.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + 8, { steps: 25 });
  await page.mouse.up();
}

test('keeps a dragged order after a reload', async ({ page, preview, t }) => {
  const rows = page.getByRole('button', { name: /^\d+\. / });
  const expectedTitles = [/막차/, /분실물/, /우산 두 개/, /첫차/];
  await preview.open('/work/story-work?sample=usual');
  const handle = page.getByRole('button', { name: t('works.piece.reorder', { title: '막차' }) });

  await dragRow(page, handle, rows.first());
  await expect(rows).toHaveText(expectedTitles);
  // The reader's query is queued behind the write, so its result proves that the write committed.
  await preview.pressButton(t('works.readAll'));
  await expect(page.getByRole('heading', { name: '막차' })).toBeInViewport();
  await preview.open('/work/story-work');

  await expect(rows).toHaveText(expectedTitles);
});
