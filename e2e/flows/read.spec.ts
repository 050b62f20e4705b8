import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getSkeletonSlot } from '@/catalog/skeletons';

import { test } from '../support/preview-test';

const STORY_ID = 'yi-hyoseok-memilkkot-pil-muryeop';
const SAVE_WAIT_MS = 2000;

function loadText(textId: string) {
  return JSON.parse(readFileSync(`content/literature/generated/${textId}.json`, 'utf8'));
}

/** Returns the note of each annotation, with the first line of its span. */
function loadNotes(textId: string) {
  const { body, annotations } = loadText(textId);
  return annotations.map(({ start, end, note }) => ({
    note,
    quote: body.slice(start, end).split('\n')[0],
  }));
}

/** Scrolls Reader from its start, waits until the position is saved, and goes back. */
async function scrollAndLeave({ page, preview, t }, distance: number) {
  await page.getByText(t('read.reader.introduction')).hover();
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(SAVE_WAIT_MS);
  await preview.pressButton(t('common.back'));
}

test('opens a real text from the Editor, shows a note and returns', async ({
  page,
  preview,
  t,
}) => {
  const [{ quote, note }] = loadNotes('na-dohyang-geumeumdal');
  await preview.open('/');
  await preview.pressButton(t('write.newDraft'));
  await preview.pressButton(t('common.genre.essay'));
  const firstSlot = page.getByRole('textbox').nth(1);
  await firstSlot.fill('새벽에 달을 보았다.');

  await page
    .getByRole('button', { name: t('editor.openings.title') })
    .first()
    .click();
  await page.getByRole('link', { name: /그믐달 · 나도향/ }).click();
  await page.getByRole('link', { name: quote, exact: true }).click();
  await expect(page.getByText(note)).toBeInViewport();

  await preview.pressButton(t('common.back'));
  await expect(firstSlot).toHaveValue('새벽에 달을 보았다.');
});

for (const [description, textId] of [
  ['a long story', STORY_ID],
  ['a paragraph that is taller than the screen', 'bang-jeonghwan-munggegureumui-bimil'],
  ['a poem', 'yun-dongju-byeol-heneun-bam'],
]) {
  test(`scrolls each span of ${description} above the sheet`, async ({ page, preview, t }) => {
    const notes = loadNotes(textId);
    await preview.open(`/text/${textId}`);
    await preview.pressButton(t('read.reader.notesAndGlosses'));
    await page.getByRole('button', { name: notes[0].note }).click();
    const sheetHandle = page.getByRole('button', { name: t('common.closeSheet') });
    await expect(sheetHandle).toHaveCount(1);

    for (const [index, { quote }] of notes.entries()) {
      if (index > 0) await preview.pressButton(t('read.reader.nextNote'));
      await expect(async () => {
        const span = await page.getByRole('link', { name: quote, exact: true }).boundingBox();
        expect(span.y).toBeGreaterThan((await page.getByRole('progressbar').boundingBox()).y);
        expect(span.y + span.height).toBeLessThan((await sheetHandle.boundingBox()).y);
      }, quote).toPass({ timeout: 20_000 });
    }
  });
}

test('reopens a text at the remembered paragraph', async ({ page, preview, t }) => {
  const { body, slotStarts } = loadText(STORY_ID);
  const paragraph = page.getByText(body.slice(slotStarts[2].start).split('\n')[0]);
  const listRow = page.getByRole('link', { name: /^메밀꽃 필 무렵/ });
  await page.clock.install();
  await preview.open('/read');
  await listRow.click();
  await page.getByRole('checkbox', { name: t('read.reader.skeleton') }).click();
  await preview.pressButton(getSkeletonSlot(slotStarts[2].slotKey, 'ko').label);
  await expect(paragraph).toBeInViewport();

  await preview.pressButton(t('common.back'));
  await page.clock.runFor(1000);
  await expect(listRow).not.toContainText(t('read.readMark'));
  await listRow.click();

  await expect(paragraph).toBeInViewport({ ratio: 1 });
});

test('reopens one tall paragraph at the remembered line', async ({ page, preview, t }) => {
  const progressLine = page.getByRole('progressbar');
  await preview.open('/read');
  await preview.pressButton(t('common.search'));
  await page.getByLabel(t('read.searchLabel')).fill('ㅁㄱㄱㄹ');
  await page.getByRole('link').click();
  await scrollAndLeave({ page, preview, t }, 1500);

  await page.getByRole('link').click();

  await expect(progressLine).toHaveAttribute('aria-valuenow', /^[4-7]\d$/);
});

test('shows a model opening at the start and keeps the reading position', async ({
  page,
  preview,
  t,
}) => {
  const introduction = page.getByText(t('read.reader.introduction'));
  await preview.open('/text/na-dohyang-geumeumdal');
  await scrollAndLeave({ page, preview, t }, 600);
  await preview.pressButton(t('write.newDraft'));
  await preview.pressButton(t('common.genre.essay'));
  await page
    .getByRole('button', { name: t('editor.openings.title') })
    .first()
    .click();

  await page.getByRole('link', { name: /그믐달 · 나도향/ }).click();
  await expect(introduction).toBeInViewport();

  await scrollAndLeave({ page, preview, t }, 0);
  await preview.open('/text/na-dohyang-geumeumdal');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^\d\d$/);
});

test('marks one tall paragraph as read only at its end', async ({ page, preview, t }) => {
  const listRow = page.getByRole('link', { name: /^뭉게구름의 비밀/ });
  await page.clock.install();
  await preview.open('/read');
  await preview.pressButton(t('common.search'));
  await page.getByLabel(t('read.searchLabel')).fill('ㅁㄱㄱㄹ');
  await listRow.click();
  await page.getByText(t('read.reader.introduction')).waitFor();
  await page.clock.runFor(1000);
  await preview.pressButton(t('common.back'));
  await page.clock.runFor(1000);
  await expect(listRow).not.toContainText(t('read.readMark'));

  await listRow.click();
  await page.getByText(t('read.reader.introduction')).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await preview.pressButton(t('common.back'));

  await expect(listRow).toContainText(t('read.readMark'));
});
