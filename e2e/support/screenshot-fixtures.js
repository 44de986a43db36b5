import path from 'node:path';

import { writeContactSheets } from './contact-sheets';
import { expect, test as baseTest } from './fixtures';
import { findLayoutFaults } from './layout-faults';
import { emulatePhone, PHONES } from './phones';
import { COLOR_SCHEMES, SELECTED_PHONES } from './screenshot-matrix';

export { expect };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Transitions and list measurement run in JavaScript, so the browser has no event for their end.
const LAYOUT_DELAY_MS = 400;

export const test = baseTest.extend({
  updatedDirectories: [
    async ({ browser }, provide) => {
      const directories = new Set();
      await provide(directories);
      for (const directory of directories) await writeContactSheets(browser, directory);
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /**
   * `capture(page, name, locator)` saves the page's current state in every size and colour scheme.
   * The optional `locator` is scrolled into view at each size. A layout fault fails the test.
   */
  capture: async ({ language, phoneSize, fontScale, updatedDirectories }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.screenshots.js');

    await provide(async (page, name, locator) => {
      for (const phone of SELECTED_PHONES) {
        await emulatePhone(page, phone);
        for (const colorScheme of COLOR_SCHEMES) {
          const variant = [language, colorScheme, phone.viewport.width, fontScale]
            .filter(Boolean)
            .join('-');
          const directory = path.join(OUTPUT_DIRECTORY, area, variant);
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await locator?.scrollIntoViewIfNeeded();
          await page.screenshot({ path: path.join(directory, `${name}.png`) });
          updatedDirectories.add(directory);
        }
        const description = `layout of ${name} at width ${phone.viewport.width}`;
        expect.soft(await findLayoutFaults(page), description).toEqual([]);
      }
      await emulatePhone(page, PHONES[phoneSize]);
      // The new insets move the layout, which would make the test's next click miss.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    });
  },

  /** `captureState(app, key, name)` captures the page once the text of `key` is in view. */
  captureState: ({ capture }, provide) =>
    provide(async (app, key, name) => {
      await app.getMessage(key).waitFor();
      await capture(app.page, name, app.getMessage(key));
    }),
});
