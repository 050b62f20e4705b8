import { test } from '../support/preview-test';

test('captures the history and a restore', async ({ page, preview, t }) => {
  await preview.open('/piece/essay-draft?sample=usual');
  const inputs = page.getByRole('textbox');
  await inputs
    .nth(1)
    .fill(
      '이삿날 새벽, 베란다 구석에서 아버지의 자전거가 나왔다. 안장에 먼지가 뽀얗게 앉아 있었다.',
    );
  await inputs.nth(3).fill('짐받이는 아버지에 의해 세 번이나 고쳐졌다.');
  await preview.pressButton(t('common.more'));
  await preview.pressButton(t('common.piece.history'));
  await preview.captureScreen('history-list');
  await page
    .getByRole('button', { name: t('history.reason.large-deletion') })
    .last()
    .click();
  await preview.captureScreen('history-changes');
  await page.getByRole('radio', { name: t('history.view.text') }).click();
  await preview.captureScreen('history-text');
  await preview.pressButton(t('history.restore'));
  await preview.captureScreen('history-restored');
});

test('captures a revision that equals the current text', async ({ page, preview, t }) => {
  await preview.open('/piece/poem-work-1/history?sample=usual');
  await page.getByRole('button', { name: t('history.reason.finish') }).click();
  await preview.captureScreen('history-identical');
});

test('captures an empty history and a rewrite of 20,000 characters', async ({
  page,
  preview,
  t,
}) => {
  async function openHistory() {
    await preview.pressButton(t('common.more'));
    await preview.pressButton(t('common.piece.history'));
  }

  await preview.open('/');
  await preview.pressButton(t('write.newDraft'));
  await preview.pressButton(t('common.genre.free'));
  const input = page.getByRole('textbox').nth(1);
  await input.fill(
    '막차는 오늘도 늦었고, 나는 종점 매점 앞에서 식은 커피를 들고 섰다.\n'.repeat(500),
  );
  await openHistory();
  await preview.captureScreen('history-empty');
  await preview.pressButton(t('common.back'));
  await input.fill(
    '아침마다 옥상에 올라가 토마토 줄기를 묶고 건너편 세탁소를 내려다본다.\n'.repeat(500),
  );
  await openHistory();
  await page.getByRole('button', { name: t('history.reason.large-deletion') }).click();
  await preview.captureScreen('history-rewritten');
});
