import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from '../support/preview-test';

const SLOT_TEXTS = {
  '여는 장면': '금일은 아침부터 눈이 내렸다.',
  '떠오른 생각': '눈 오는 날에는 골목이 조용하다.',
  파고들기: '어릴 때는 그 조용함이 무서웠다.',
  뒤집기: '이제는 그 조용함을 기다린다.',
  맺음: '창문을 한 뼘 열어 두었다.',
};

test('writes an essay, fixes a flag, finishes it, reloads and exports it', async ({
  page,
  preview,
  t,
}) => {
  await preview.open('/');
  await preview.pressButton('새 글');
  await preview.pressButton('수필');
  await page.getByRole('textbox', { name: '제목' }).fill('눈 오는 날');
  for (const [name, text] of Object.entries(SLOT_TEXTS))
    await page.getByRole('textbox', { name }).fill(text);

  await preview.pressButton('다듬기');
  await page.getByRole('link', { name: '금일' }).click();
  await preview.pressButton(/오늘은/);
  await preview.pressButton('뒤로');
  await preview.pressButton('완성');
  await preview.pressButton(t('finish.confirm'));
  await page.waitForURL('**/work/*');
  await page.reload();
  await preview.pressButton('내보내기');
  const downloadPromise = page.waitForEvent('download');
  await preview.pressButton(/\.txt/);

  const exportedText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(exportedText).toContain(Object.values(SLOT_TEXTS).join('\n\n').replace('금일', '오늘'));
});
