import { test as baseTest, expect } from '@playwright/test';

import { createAccountPage } from './account';
import { createApi } from './api';
import { queryDatabase } from './database.mjs';
import { emulatePhone, PHONES } from './phones';
import { getTranslator } from './translations';

export { expect };

export const test = baseTest.extend({
  language: ['en', { option: true }],

  phoneSize: ['390x844', { option: true }],

  fontScale: [undefined, { option: true }],

  t: ({ language }, provide) => provide(getTranslator(language)),

  databaseUrl: process.env.E2E_DATABASE_URL,

  runSql: ({ databaseUrl }, provide) =>
    provide((statement, parameters) => queryDatabase(databaseUrl, statement, parameters)),

  api: ({ request, runSql, language }, provide) =>
    provide(createApi({ request, runSql, language })),

  /** `openApp(user, query)` opens a new browser context; see mobile/dev/preview-options.js. */
  openApp: async ({ browser, language, phoneSize, fontScale }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (user, query) => {
      const parameters = Object.entries({
        apiPort: new URL(process.env.E2E_API_URL).port,
        language: user?.language ?? language,
        signInAs: user?.phone,
        fontScale,
        ...query,
      }).filter(([, value]) => value);
      const context = await browser.newContext();
      contexts.push(context);
      // Under Metro, saving a file would otherwise reload the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      await emulatePhone(page, PHONES[phoneSize]);
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(`${process.env.E2E_PREVIEW_URL}/?${new URLSearchParams(parameters)}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** `openApp` with the page wrapped by createAccountPage. */
  openAccount: ({ openApp, t }, provide) =>
    provide(async (user, query) => createAccountPage(await openApp(user, query), t)),
});
