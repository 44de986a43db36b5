import path from 'node:path';

import { writeContactSheets } from './contact-sheets';
import { test as baseTest } from './fixtures';
import { COLOR_SCHEMES, VIEWPORTS } from './screenshot-matrix';

export { expect } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Transitions and list measurement run in JavaScript, so the browser has no event for their end.
const LAYOUT_DELAY_MS = 400;

const FONT_SCALE = process.env.FONT_SCALE;
// A browser has no system font size. This enlarges text, but not icons or text inside a graphic.
const FONT_SCALE_STYLE = `
  :is(div, h1)[dir="auto"]:not([style*="Ionicons" i], [role="img"] *), input, textarea { zoom: ${FONT_SCALE} }
`;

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
      if (FONT_SCALE) await page.addStyleTag({ content: FONT_SCALE_STYLE });
      const initialViewport = page.viewportSize();
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          const variant = [language, colorScheme, viewport.width, FONT_SCALE]
            .filter(Boolean)
            .join('-');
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

  /** `captureState(app, key, name)` captures the page once the text of `key` is in view. */
  captureState: ({ capture }, provide) =>
    provide(async (app, key, name) => {
      await app.getMessage(key).waitFor();
      await capture(app.page, name, app.getMessage(key));
    }),
});
