import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;

const STYLE = `
  body { margin: 0; padding: 16px; width: max-content; background: #d9ddd8; font: 14px sans-serif;
    display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 16px; }
  figure { margin: 0; }
  img { display: block; margin-top: 6px; border-radius: 16px; }`;

const renderFigure = async (file) => `
  <figure>
    <figcaption>${path.basename(file, '.png')}</figcaption>
    <img srcset="data:image/png;base64,${await readFile(file, 'base64')} 2x">
  </figure>`;

/** Lays out the screenshots in `directory` on sheets named `<directory>-<number>.png`. */
export const writeContactSheets = async (browser, directory) => {
  const files = (await readdir(directory)).sort().map((name) => path.join(directory, name));
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  for (let sheetNumber = 1; files.length > 0; sheetNumber += 1) {
    const figures = await Promise.all(files.splice(0, SCREENSHOTS_PER_SHEET).map(renderFigure));
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: `${directory}-${sheetNumber}.png` });
  }
  await page.close();
};
