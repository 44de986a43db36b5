import { readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../mobile/app.config';
import { test } from '../support/screenshot-fixtures';

// The operating system draws these before the app runs, so they are composed from its configuration.

const PAGE_STYLE = `
  body { color-scheme: light dark; display: grid; height: 100vh; margin: 0; place-content: center; }`;

const getPluginOptions = (name) => appConfig.plugins.find((plugin) => plugin[0] === name)[1];

const readImageUrl = (file) => {
  const content = readFileSync(path.join(__dirname, '../../mobile', file), 'base64');
  return `url(data:image/png;base64,${content})`;
};

test('splash screen', async ({ page, capture }) => {
  const { imageWidth, dark, ...light } = getPluginOptions('expo-splash-screen');
  const buildStyle = ({ backgroundColor, image }) => `
    body { background: ${backgroundColor}; }
    div { background: ${readImageUrl(image)} center / ${imageWidth}px no-repeat; }`;

  // Android 12 and later clip the image to a circle of 192 points.
  await page.setContent(`<!doctype html>
    <style>
      ${PAGE_STYLE} ${buildStyle(light)}
      @media (prefers-color-scheme: dark) { ${buildStyle(dark)} }
      div { border-radius: 50%; height: 192px; width: 192px; }
    </style>
    <div></div>`);
  await capture(page, 'splash');
});

test('icons', async ({ page, capture }) => {
  const { foregroundImage, monochromeImage, backgroundColor } = appConfig.android.adaptiveIcon;
  const notification = getPluginOptions('expo-notifications');

  // A launcher shows the central 72 of an adaptive icon's 108 points.
  const backgrounds = [
    `${readImageUrl(appConfig.icon)} center / 100%`,
    `${readImageUrl(foregroundImage)} center / 150% ${backgroundColor}`,
    `${readImageUrl(monochromeImage)} center / 150% gray`,
    `${readImageUrl(notification.icon)} center / 60% no-repeat ${notification.color}`,
  ];
  await page.setContent(`<!doctype html>
    <style>
      ${PAGE_STYLE}
      body { background: light-dark(white, black); gap: 32px; grid: 96px 96px / 96px 96px; }
      div { border-radius: 50%; }
      div:first-child { border-radius: 22%; }
    </style>
    ${backgrounds.map((background) => `<div style="background: ${background}"></div>`).join('')}`);
  await capture(page, 'icons');
});
