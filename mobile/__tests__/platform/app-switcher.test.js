import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from '../../platform/app-switcher';

jest.mock('expo-screen-capture');

it.each([
  [true, { android: 'preventScreenCaptureAsync', ios: 'enableAppSwitcherProtectionAsync' }],
  [false, { android: 'allowScreenCaptureAsync', ios: 'disableAppSwitcherProtectionAsync' }],
])("sets the cover to %s with the platform's own mechanism", async (isEnabled, functionNames) => {
  await appSwitcher.setCoverEnabled(isEnabled);

  expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});
