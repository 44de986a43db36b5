const permissionPrompts = require('./locales/permission-prompts.json');
const { version } = require('./package.json');

// Build settings. `npm run dev` sets API_URL to this machine's address on the local network.
const { API_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE } = process.env;

const APPLICATION_ID = 'et.wabi.app';
const BRAND_COLOR = '#078930';
const COVER_COLOR = '#056B26';

module.exports = {
  name: 'Wabi',
  slug: 'wabi',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: permissionPrompts,
  extra: {
    apiUrl: API_URL?.replace(/\/+$/, ''),
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      ...permissionPrompts.en.ios,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COVER_COLOR,
    },
    // DETECT_SCREEN_CAPTURE stays: expo-screen-capture registers a callback that needs it at launch.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: COVER_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0A0A0A' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    './plugins/with-legacy-camera-storage',
  ],
};
