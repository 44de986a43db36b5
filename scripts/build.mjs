import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, runExpo } from './processes.mjs';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_ANDROID_BYTECODE_MB = 5.5;
const MAX_ANDROID_ASSETS_MB = 3.5;

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

const reportCheck = (hasPassed, description) => {
  console.log(`${hasPassed ? 'ok    ' : 'FAILED'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
};

const checkSize = (name, files, maxSizeMb) => {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  const sizeMb = sizes.reduce((total, size) => total + size, 0) / 1e6;
  reportCheck(sizeMb <= maxSizeMb, `${name}: ${sizeMb.toFixed(2)} MB (limit ${maxSizeMb} MB)`);
};

const checkSources = (platformName, bundle) => {
  const appSources = readJson(`${bundle}.map`).sources.filter((file) =>
    file.startsWith('/mobile/'),
  );
  const devSources = appSources.filter((file) => /^\/mobile\/(dev|__tests__)\//.test(file));
  reportCheck(
    appSources.length > 0 && devSources.length === 0,
    `${platformName} bundle: ${appSources.length} app modules, from dev/ or tests: ${devSources.join(', ') || 'none'}`,
  );
};

await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

const { android, ios } = readJson('metadata.json').fileMetadata;
const androidAssets = android.assets.map((asset) => asset.path);
checkSize('Android bytecode', [android.bundle], MAX_ANDROID_BYTECODE_MB);
checkSize('Android assets', androidAssets, MAX_ANDROID_ASSETS_MB);
checkSources('Android', android.bundle);
checkSources('iOS', ios.bundle);
