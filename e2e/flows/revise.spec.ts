import { expect } from '@playwright/test';

import { test } from '../support/preview-test';

const LONG_PIECE_URL = '/piece/long-draft/revise?sample=long';
const PLAIN_SENTENCES = '골목에 비가 내렸다. '.repeat(150);

/** Checks that `locator` is in the viewport and that nothing covers it. It never scrolls. */
async function expectUncovered(locator) {
  const isUncovered = (element) => {
    const { x, y, width, height } = element.getClientRects()[0];
    return document.elementFromPoint(x + width / 2, y + height / 2) === element;
  };
  await expect.poll(() => locator.evaluate(isUncovered)).toBe(true);
}

test('scrolls to each flag of a paragraph that is taller than the screen', async ({
  page,
  preview,
  t,
}) => {
  await preview.open('/piece/poem-draft/revise?sample=usual');
  await page.getByText('밤새 골목이').click();
  await page
    .getByRole('textbox')
    .fill(
      ['금일은 쉰다. ', '문이 바람에 의해 열렸다. ', '오래 잊혀져 있었다.'].join(PLAIN_SENTENCES),
    );
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('revise.reviewHints'));

  for (const name of ['금일은', '에 의해', '잊혀져', '금일은']) {
    await expectUncovered(page.getByRole('link', { name }));
    await preview.pressButton(t('revise.hint.next'));
  }
});

test('scrolls from the last flag of a 20,000-character piece to the first', async ({
  page,
  preview,
  t,
}) => {
  await preview.open(LONG_PIECE_URL);
  await page.getByText('이삿날 아침').first().click();
  await page.getByRole('textbox').fill('예보에 의하면 눈이 온다.');
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('revise.reviewHints'));
  await preview.pressButton(t('revise.hint.previous'));
  const firstFlag = page.getByRole('link', { name: '에 의하면' });
  await expect(firstFlag).not.toBeInViewport();

  await preview.pressButton(t('revise.hint.next'));

  await expectUncovered(firstFlag);
});

test('fixes the last flag of a 20,000-character piece', async ({ page, preview, t }) => {
  await preview.open(LONG_PIECE_URL);
  await preview.pressButton(t('revise.reviewHints'));
  await preview.pressButton(t('revise.hint.previous'));
  await preview.pressButton(t('revise.hint.edit'));

  await page.keyboard.type('\n꼭');

  const input = page.getByRole('textbox');
  await expect(input).toHaveValue(/금일은\n꼭 내가/);
  await expect(input).toBeFocused();
  await expectUncovered(input);
  expect(await page.getByRole('link').count()).toBeLessThan(60);
});

test('keeps the input while its paragraph is scrolled far out of view', async ({
  page,
  preview,
}) => {
  await preview.open(LONG_PIECE_URL);
  await page.getByText('이삿날 아침').first().click();
  await page.keyboard.type(' 하나');
  const input = page.getByRole('textbox');

  await page.mouse.wheel(0, 10_000);
  await expect(input).not.toBeInViewport();
  await page.keyboard.type(' 둘');

  await expect(input).toHaveValue(/나왔다\. 하나 둘 안장에는/);
});

test('dismisses one hint for each double tap', async ({ page, preview, t }) => {
  await preview.open('/piece/essay-draft/revise?sample=usual');
  await page.getByRole('link', { name: '에 의해' }).click();

  await page.getByRole('button', { name: t('revise.hint.dismiss') }).dblclick();

  await expect(page.getByRole('link', { name: '에 의해' })).toBeHidden();
  await expect(page.getByText(t('revise.hint.splitPoints'))).toBeVisible();
});
