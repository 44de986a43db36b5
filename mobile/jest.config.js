// East of UTC and of Ethiopia, so a date that depends on the device's time zone fails a test.
process.env.TZ = 'Asia/Dubai';

// Name prefixes of the packages that are published as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@iconify-icons',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const createProject = (platformName) => ({
  displayName: platformName,
  preset: `jest-expo/${platformName}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // React Native loads its components lazily, so a file's first test pays for their transform.
  testTimeout: 60_000,
};
