import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';

const ANIMATION_WAIT_MS = 600;
const RENDER_WAIT_MS = 200;

function getLanguage(locale: string | undefined) {
  return locale === 'ko-KR' ? 'ko' : 'en';
}

function createPreview(page: Page, language: string) {
  return {
    /** Opens `url` and waits until the app has rendered. */
    async open(url: string) {
      await page.goto(url);
      await page.locator('#root').getByRole('button').first().waitFor({ timeout: 120_000 });
    },
    async pressButton(name: string | RegExp) {
      await page.getByRole('button', { name, exact: true }).click();
    },
    /** Selects `state` in the stand-in control `name`, which a narrow window hides. */
    async setStandInState(name: string, state: string) {
      await page.locator(`#controls select[name="${name}"]`).selectOption(state, { force: true });
    },
    /** Captures the current state in dark and then in light. */
    async captureScreen(name: string) {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(RENDER_WAIT_MS);
        const variant = `${language}-${colorScheme}-${page.viewportSize()?.width}`;
        await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      }
    },
  };
}

interface PreviewFixtures {
  /** Drives the preview, and fails the test if the page logs an error. */
  preview: ReturnType<typeof createPreview>;
  /** The app's strings in the project's language. */
  t: TFunction;
}

export const test = baseTest.extend<PreviewFixtures>({
  t: ({ locale }, provide) => provide(createI18n(getLanguage(locale)).t),
  async preview({ page, locale }, provide) {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Without Metro's socket, a file change cannot reload the page during a test.
    await page.routeWebSocket(/./, () => undefined);

    await provide(createPreview(page, getLanguage(locale)));

    expect(errorMessages).toEqual([]);
  },
});
