import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PREVIEW_URL = 'http://localhost:8081';
const USUAL_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    viewport: USUAL_VIEWPORT,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...['ko-KR', 'en-US'].flatMap((locale) =>
      [USUAL_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
        name: `screenshots-${locale}-${viewport.width}`,
        testDir: 'e2e/screenshots',
        use: { locale, viewport },
      })),
    ),
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
