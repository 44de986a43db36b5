import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { LANGUAGES } from './e2e/support/screenshot-matrix';

// Playwright stores each named group in the environment variable of that name.
const SERVERS_READY_PATTERN =
  /Ready: preview=(?<e2e_preview_url>\S+) api=(?<e2e_api_url>\S+) db=(?<e2e_database_url>\S+)/;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    timezoneId: 'Africa/Addis_Ababa',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js', fullyParallel: true },
    ...LANGUAGES.map((language) => ({
      name: `screenshots-${language}`,
      testMatch: '*.screenshots.js',
      timeout: 300_000,
      use: { language, locale: language, fontScale: process.env.FONT_SCALE, deviceScaleFactor: 2 },
    })),
  ],
  webServer: process.env.E2E_PREVIEW_URL
    ? undefined
    : {
        command: 'exec node scripts/e2e-servers.mjs',
        wait: { stdout: SERVERS_READY_PATTERN },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
