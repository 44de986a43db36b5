import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'hooks',
  'navigation',
  'platform',
  'screens',
  'services',
  'utils',
];

const readSourceFiles = (directory) =>
  readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(path.join(APP_DIRECTORY, directory, filePath), 'utf8'));

/** Finds the source's string literals, and prefixes of templates, that start with an area name. */
export const findKeyReferences = (areaNames) => {
  const source = SOURCE_DIRECTORIES.flatMap(readSourceFiles).join('\n');
  const keyPattern = `((?:${areaNames.join('|')})\\.[\\w.]*)`;
  const findMatches = (pattern) =>
    [...source.matchAll(new RegExp(pattern, 'g'))].map(([, key]) => key);

  return {
    literalKeys: findMatches(`['"]${keyPattern}['"]`),
    keyPrefixes: findMatches('`' + keyPattern + '\\$\\{'),
  };
};
