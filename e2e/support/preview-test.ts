import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_WAIT_MS = 700;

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
    /** Captures the current state at both sizes, dark and light. Ends at the default of each. */
    async captureScreen(name: string) {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(colorScheme === 'dark' ? ANIMATION_WAIT_MS : 150);
          await page.screenshot({
            path: `screenshots/${language}-${colorScheme}-${viewport.width}/${name}.png`,
          });
        }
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
