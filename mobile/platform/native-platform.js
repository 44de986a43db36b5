import Constants from 'expo-constants';
import { RefreshControl } from 'react-native';

import { appSwitcher } from './app-switcher';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { fontScaling } from './font-scaling';
import { images } from './images';
import { keyboard } from './keyboard';
import { location } from './location';
import { map } from './map';
import { createNetwork } from './network';
import { photoPicker } from './photo-picker';
import { push } from './push';
import { secureStore } from './secure-store';
import { system } from './system';
import { systemPrompt } from './system-prompt';
import TimePicker from './time-picker';

const { apiUrl } = Constants.expoConfig.extra;
if (!apiUrl) throw new Error('API_URL was not set when this app was built');

/** Everything that needs a phone. Screens and hooks reach it through `usePlatform`. */
export const nativePlatform = {
  apiUrl,
  appSwitcher,
  biometrics,
  camera,
  fontScaling,
  images,
  keyboard,
  location,
  map,
  network: createNetwork(apiUrl),
  photoPicker,
  push,
  RefreshControl,
  secureStore,
  system,
  systemPrompt,
  TimePicker,
};
