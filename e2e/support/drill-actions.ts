import type { Page } from '@playwright/test';

import { getDrills } from '@/catalog/drills';

/** Returns the drill whose source the untouched answer input holds. */
async function getCurrentDrill(page: Page) {
  const answer = await page.getByRole('textbox').inputValue();
  const drill = getDrills().find(({ source }) => source === answer);
  if (!drill) throw new Error(`no drill has the source ${answer}`);
  return drill;
}

export async function fillModelAnswer(page: Page) {
  await page.getByRole('textbox').fill((await getCurrentDrill(page)).modelAnswer);
}
