const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Limits the storage permission to Android 9 and older, where the picker's camera requires it. */
module.exports = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION),
      {
        $: {
          'android:name': PERMISSION,
          'android:maxSdkVersion': ANDROID_9_API_LEVEL,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return config;
  });
