import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform, ReactNativeVersion } from 'react-native';

import { START_TIME } from './clock';
import { installFakeWebSocket } from './fake-web-socket';
import { mockApi } from './mock-api';
import { mockAppState } from './mock-app-state';
import { resetWindow } from './mock-window';
import { clearCache } from '../../services/cache-persistence';
import { queryClient } from '../../services/query-client';
import { useAuthStore } from '../../stores/auth-store';
import { resetChatStore } from '../../stores/chat-store';
import { clearOutbox } from '../../stores/outbox-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { hideToast } from '../../stores/toast-store';

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });

// The preset reports version 1000, for which the stack navigator logs a deprecation warning.
Platform.constants.reactNativeVersion = ReactNativeVersion;

beforeEach(() => {
  // Timers and the timeouts of queries then depend on neither the date nor the machine's speed.
  jest.useFakeTimers({ now: START_TIME });
  installFakeWebSocket();
  mockAppState();
  resetWindow();
});

afterEach(async () => {
  hideToast();
  resetChatStore();
  await clearCache();
  await clearOutbox();
  await jest.runOnlyPendingTimersAsync();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  useAuthStore.setState(useAuthStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  mockApi.reset();
});
