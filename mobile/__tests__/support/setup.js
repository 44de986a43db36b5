import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { usePreferencesStore } from '../../stores/preferences-store';

beforeEach(async () => {
  onlineManager.setOnline(true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
