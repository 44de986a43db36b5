import { onlineManager } from '@tanstack/react-query';

import { apiClient } from './api-client';
import { revokeSignedOutTokens } from './auth-service';
import { deleteOrphanedPhotos } from './photo-journal';
import { subscribeToDeviceState } from './query-client';
import { restoreSession } from './session-service';
import { configureTokenStorage } from './token-storage';
import { usePreferencesStore } from '../stores/preferences-store';

const revokeTokensWhenOnline = (isOnline) => {
  if (isOnline) revokeSignedOutTokens();
};

/** Passes the adapters of `platform` to the services and loads the state of the previous run. */
export const initializeApp = async (platform) => {
  apiClient.defaults.baseURL = platform.apiUrl;
  configureTokenStorage(platform.secureStore);
  subscribeToDeviceState(platform.network);

  await Promise.all([usePreferencesStore.persist.rehydrate(), restoreSession()]);

  deleteOrphanedPhotos(platform.images);
  revokeTokensWhenOnline(onlineManager.isOnline());
  onlineManager.subscribe(revokeTokensWhenOnline);
};
