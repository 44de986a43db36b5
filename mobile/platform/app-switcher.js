import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

const setCoverEnabled = Platform.select({
  ios: (isEnabled) =>
    isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync(),
  // Android blanks the switcher's thumbnail through FLAG_SECURE, which also blocks screenshots.
  android: async (isEnabled) => {
    // The library ignores a repeated request, although a recreated activity has lost the flag.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
  },
});

export const appSwitcher = { setCoverEnabled };
