import { test } from '../support/preview-test';

const ESSAY = [
  '# 옥상의 평상',
  '이사 온 첫날, 옥상에서 다리 하나가 짧은 평상을 보았다. 누군가 벽돌을 괴어 놓았다.',
  '전에 살던 사람은 여기서 무엇을 보았을까.',
  '저녁마다 올라가 앉아 보았다. 건너편 세탁소의 불은 아홉 시에 꺼졌고, 그러면 골목이 한 뼘 넓어졌다.',
  '장판에는 냄비 자국이 둥글게 남아 있었다.',
  '나도 그 자리에 냄비를 놓았다.',
].join('\n\n');

const POEM = '밤새 골목이\n흰 종이 한 장을\n펴 놓았다\n\n신문 배달 오토바이가\n첫 줄을 긋고 간다';

test('captures a pasted draft', async ({ page, preview, t }) => {
  const input = page.getByLabel(t('import.source.textLabel'));
  await preview.open('/');
  await preview.pressButton(t('write.importDraft'));
  await preview.captureScreen('import-empty');
  await input.fill(ESSAY);
  await preview.captureScreen('import-pasted');
  await preview.pressButton(t('import.source.next'));
  await preview.captureScreen('import-arrange');
  await preview.pressButton(/^전에 살던/);
  await preview.captureScreen('import-slot-picker');
  await preview.pressButton(t('common.closeSheet'));
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  await preview.captureScreen('import-discard');
  await preview.pressButton(t('common.cancel'));
  await input.fill(POEM);
  await preview.pressButton(t('import.source.next'));
  await page.getByRole('radio', { name: t('common.genre.poem'), exact: true }).click();
  await preview.captureScreen('import-poem');
  await preview.pressButton(t('import.arrange.confirm'));
  await page.getByRole('button', { name: t('editor.revise') }).waitFor();
  await preview.captureScreen('import-opened');
});

test('captures a refused file and 1,000 paragraphs', async ({ page, preview, t }) => {
  async function chooseFile(buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await preview.pressButton(t('import.source.chooseFile'));
    await (await fileChooser).setFiles({ name: 'draft.txt', mimeType: 'text/plain', buffer });
  }
  const paragraphs = Array.from(
    { length: 1000 },
    (_, index) =>
      `${index + 1}번째 밤에도 막차는 늦었고, 나는 종점 매점 앞에서 식은 커피를 들고 서 있었다.`,
  );

  await preview.open('/import');
  await chooseFile(Buffer.from(ESSAY, 'utf16le'));
  await preview.captureScreen('import-refused');
  await chooseFile(Buffer.from(paragraphs.join('\n')));
  await preview.captureScreen('import-long');
  await page
    .getByText(t('import.arrange.showHidden', { lineCount: 248 }))
    .first()
    .click();
  await page.mouse.wheel(0, 6000);
  await preview.captureScreen('import-expanded');
  await page.mouse.click(195, 400);
  await page.getByRole('radio').last().click();
  await preview.captureScreen('import-moved');
});

test('captures an import into a work', async ({ page, preview, t }) => {
  await preview.open('/import?workId=essay-work&sample=usual');
  await page.getByLabel(t('import.source.textLabel')).fill(ESSAY);
  await preview.pressButton(t('import.source.next'));
  await preview.captureScreen('import-into-work');
});
