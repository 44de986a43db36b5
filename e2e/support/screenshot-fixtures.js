import path from 'node:path';

import { writeContactSheets } from './contact-sheets';
import { test as baseTest } from './fixtures';
import { COLOR_SCHEMES, VIEWPORTS } from './screenshot-matrix';

export { expect } from './fixtures';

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
   * The optional `locator` is scrolled into view at each size.
   */
  capture: async ({ language, updatedDirectories }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.screenshots.js');

    await provide(async (page, name, locator) => {
      const initialViewport = page.viewportSize();
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          const variant = `${language}-${colorScheme}-${viewport.width}`;
          const directory = path.join(OUTPUT_DIRECTORY, area, variant);
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await locator?.scrollIntoViewIfNeeded();
          await page.screenshot({ path: path.join(directory, `${name}.png`) });
          updatedDirectories.add(directory);
        }
      }
      await page.setViewportSize(initialViewport);
    });
  },
});
