import { test } from '../support/preview-test';

test('captures the list and a poem', async ({ page, preview, t }) => {
  await preview.open('/read');
  await page.getByRole('link', { name: /^서시/ }).click();
  await preview.captureScreen('reader-poem');
  await page.getByRole('checkbox', { name: t('read.reader.skeleton') }).click();
  await preview.captureScreen('reader-poem-skeleton');
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('read-list');
  await preview.pressButton(t('common.search'));
  await page.getByRole('checkbox', { name: t('common.literaryTechnique.rhythm') }).click();
  await page.getByLabel(t('read.searchLabel')).fill('ㅇㄷㅈ');
  await preview.captureScreen('read-search');
  await page.getByLabel(t('read.searchLabel')).fill('없는 제목');
  await preview.captureScreen('read-no-match');
});

test('captures a story and its sheets', async ({ page, preview, t }) => {
  await preview.open('/text/yi-hyoseok-memilkkot-pil-muryeop');
  await preview.captureScreen('reader-story');
  await page.getByRole('link', { name: '드팀전' }).click();
  await preview.captureScreen('reader-gloss');
  await preview.pressButton(t('read.reader.notesAndGlosses'));
  await preview.captureScreen('reader-note-list');
  await preview.pressButton(/소금을 뿌린 듯이/);
  await preview.captureScreen('reader-note');
  await preview.pressButton(t('read.reader.notesAndGlosses'));
  await preview.pressButton(/달은 부드러운 빛/);
  await preview.captureScreen('reader-note-with-gloss');
  await preview.pressButton(t('read.reader.tryTechnique'));
  await preview.captureScreen('reader-technique-draft');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(t('read.reader.textSize'));
  await preview.captureScreen('reader-text-size');
  await page.getByRole('radio', { name: t('common.textSize.extra-large') }).click();
  await page.getByRole('checkbox', { name: t('read.reader.skeleton') }).click();
  await preview.captureScreen('reader-large-text');
});

test('captures the credits', async ({ page, preview, t }) => {
  await preview.open('/credits');
  await preview.captureScreen('credits-literature');
  await page.getByRole('radio', { name: t('read.credits.section.libraries') }).click();
  await preview.captureScreen('credits-libraries');
  await page.getByRole('radio', { name: t('read.credits.section.fonts') }).click();
  await preview.pressButton(/^Gowun Batang/);
  await preview.captureScreen('credits-font-license');
});
