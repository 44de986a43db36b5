import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { mockApi } from './mock-api';
import { clearCache } from '../../services/cache-persistence';
import { queryClient } from '../../services/query-client';
import { useAuthStore } from '../../stores/auth-store';
import { resetChatStore } from '../../stores/chat-store';
import { clearOutbox } from '../../stores/outbox-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { hideToast } from '../../stores/toast-store';

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  // A garbage collection timer would keep the Jest process running.
  mutations: { ...mutations, gcTime: Infinity },
});

// React Query notifies components from a timer, which is outside the act() of a user event.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  mockApi.reset();
  hideToast();
  await clearCache();
  resetChatStore();
  await clearOutbox();
  onlineManager.setOnline(true);
  useAuthStore.setState(useAuthStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
