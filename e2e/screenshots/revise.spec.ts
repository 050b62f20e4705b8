import { test } from '../support/preview-test';

const ESSAY_URL = '/piece/essay-draft/revise?sample=usual';

test('captures highlights, hints and an edit', async ({ page, preview, t }) => {
  await preview.open(ESSAY_URL);
  await preview.captureScreen('revise-highlights');
  await page.getByRole('link', { name: '에 의해' }).click();
  await preview.captureScreen('revise-hint');
  await preview.pressButton(t('revise.hint.next'));
  await preview.captureScreen('revise-long-sentence');
  await preview.pressButton(t('common.closeSheet'));
  await page.getByRole('link', { name: '금일' }).click();
  await preview.captureScreen('revise-replacement');
  await preview.pressButton(t('revise.hint.edit'));
  await preview.captureScreen('revise-editing');
  await preview.setStandInState('disk', 'full');
  await page.keyboard.insertText(' 꼭');
  await page.getByText(t('common.piece.saveFailed')).waitFor();
  await preview.captureScreen('revise-save-failed');
});

test('captures the hint list and the style rules', async ({ page, preview, t }) => {
  await preview.open(ESSAY_URL);
  await preview.pressButton(t('revise.list.open'));
  await preview.captureScreen('revise-list');
  await preview.pressButton(/다소 두껍게/);
  await preview.captureScreen('revise-list-hint');
  await preview.pressButton(t('revise.hint.dismiss'));
  await page.getByRole('radio').last().click();
  await preview.captureScreen('revise-list-dismissed');
  await page.getByRole('alert').click();
  await preview.pressButton(t('revise.rules.title'));
  await page.getByRole('switch', { name: '에 의한' }).first().click();
  await preview.captureScreen('style-rules');
  await page.getByLabel(t('revise.rules.search')).fill('없는 낱말');
  await preview.captureScreen('style-rules-no-match');
});

test('captures a piece with no hints and with no text', async ({ page, preview, t }) => {
  await preview.open('/piece/poem-draft/revise?sample=usual');
  await preview.captureScreen('revise-no-hints');
  for (const line of ['밤새 골목이', '흰 종이 한 장을']) {
    await page.getByText(line).click();
    await page.getByRole('textbox').clear();
  }
  await preview.pressButton(t('common.done'));
  await preview.captureScreen('revise-no-text');
});

test('captures the last hint of a very long piece', async ({ preview, t }) => {
  await preview.open('/piece/long-draft/revise?sample=long');
  await preview.pressButton(t('revise.reviewHints'));
  await preview.captureScreen('revise-long-piece-start');
  await preview.pressButton(t('revise.hint.dismiss'));
  await preview.captureScreen('revise-after-dismiss');
  await preview.pressButton(t('revise.hint.previous'));
  await preview.captureScreen('revise-long-piece');
});
