import { test } from '../support/preview-test';

test('captures a fresh install and a new essay', async ({ page, preview, t }) => {
  await preview.open('/');
  await preview.captureScreen('write-empty');
  await preview.pressButton(t('write.newDraft'));
  await preview.captureScreen('write-genre-picker');
  await preview.pressButton(t('common.genre.essay'));
  await preview.captureScreen('editor-empty');
  await page
    .getByRole('button', { name: t('editor.showExample') })
    .first()
    .click();
  await preview.captureScreen('editor-example');
  await preview.pressButton(t('common.closeSheet'));
  await page
    .getByRole('button', { name: t('editor.openings.title') })
    .first()
    .click();
  await preview.captureScreen('editor-openings');
});

test('captures drafts and a failed save', async ({ page, preview, t }) => {
  await preview.open('/?sample=usual');
  await preview.captureScreen('write-drafts');
  await preview.pressButton(/^아버지의 자전거,/);
  await preview.captureScreen('editor-essay');
  await preview.setStandInState('disk', 'full');
  await page.keyboard.insertText(' 바람이 불었다.');
  await page.getByText(t('common.piece.saveFailed')).waitFor();
  await preview.captureScreen('editor-save-failed');
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('write-unsaved-piece');
  await preview.pressButton(t('shell.unsavedPiece.open'));
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('common.more'));
  await preview.captureScreen('editor-menu');
  await preview.pressButton(t('editor.deletePiece'));
  await preview.captureScreen('write-deleted');
});

test('captures the poem and story Editors', async ({ preview, t }) => {
  await preview.open('/piece/poem-draft?sample=usual');
  await preview.captureScreen('editor-poem');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('write.draftMenu', { title: '첫차' }));
  await preview.captureScreen('write-draft-menu');
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(/^첫차,/);
  await preview.captureScreen('editor-story');
});

test('captures very long drafts', async ({ page, preview, t }) => {
  await preview.open('/?sample=long');
  await preview.captureScreen('write-long');
  await page
    .getByRole('button', { name: /^비가 그치고/ })
    .first()
    .click();
  await preview.captureScreen('editor-long');
  await page
    .getByText(t('editor.sections.divider'))
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await preview.captureScreen('editor-section-divider');
});

test('captures the failure screens', async ({ preview, t }) => {
  await preview.open('/piece/missing?disk=unreadable');
  await preview.captureScreen('startup-failed');
  await preview.setStandInState('disk', 'newer-schema');
  await preview.pressButton(t('common.retry'));
  await preview.captureScreen('startup-newer-schema');
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('common.retry'));
  await preview.captureScreen('not-found');
  await preview.setStandInState('disk', 'unreadable');
  await preview.pressButton(t('common.notFound.action'));
  await preview.captureScreen('write-load-failed');
});

test('captures a render error', async ({ page, preview, t }) => {
  await preview.open('/?literature=throws');
  // React logs the expected error, and the development overlay shows it.
  page.removeAllListeners('console');
  await page.addStyleTag({ content: 'body > :not(#root) { display: none; }' });
  await page.getByRole('tab', { name: t('shell.tabs.read') }).click();
  await preview.captureScreen('render-failed');
  await preview.pressButton(t('shell.renderFailed.action'));
  await page.getByText(t('write.empty.title')).waitFor();
});
