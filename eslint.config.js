const { defineConfig, globalIgnores } = require('eslint/config');
const nativeConfig = require('eslint-config-universe/flat/native');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// Node and Chromium implement these, so neither Jest nor the browser preview reveals their use.
const HERMES_MISSING_PROPERTIES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'toSorted' },
];
const HERMES_MISSING_GLOBALS = ['crypto', 'MessageEvent'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'mobile/types/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  nativeConfig,
  {
    settings: { react: { version: 'detect' } },
    rules: {
      // The plugin's resolver does not read `exports`, which is all that these packages declare.
      'import/no-unresolved': ['error', { ignore: ['^uuid$'] }],
      'max-lines': ['error', 300],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['mobile/**/*.js'],
    ignores: ['mobile/__tests__/**', 'mobile/dev/**'],
    extends: [i18next.configs['flat/recommended']],
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/__tests__/**'],
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { globals: { AbortController: false, URL: false, WebSocket: false } },
  },
  {
    files: ['mobile/__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['mobile/dev/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
