import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CANDIDATES.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Install it or set CHROMIUM_PATH.');
  return executablePath;
};
