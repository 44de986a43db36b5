import { useEffect, useState, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import App from '../App';
import { fetchSignInCode, signInWithoutCode } from './dev-api';
import { consumeLaunchOptions } from './preview-options';
import { previewPlatform } from './preview-platform';
import { ColorSchemeContext } from '../hooks/use-theme';
import { apiClient } from '../services/api-client';
import { configureTokenStorage, writeToken } from '../services/token-storage';
import { useAuthStore } from '../stores/auth-store';
import { usePreferencesStore } from '../stores/preferences-store';

/** Stores a session for `phone` as an earlier run of the app would have, and returns its user. */
const storeSession = async (phone) => {
  const { token, user } = await signInWithoutCode(phone);
  localStorage.clear();
  configureTokenStorage(previewPlatform.secureStore);
  await writeToken(token);
  useAuthStore.setState(
    user
      ? {
          status: 'signedIn',
          userId: user.id,
          isVerificationStepDone: user.verification !== 'none',
        }
      : { status: 'registering' },
  );
  return user;
};

const applyLaunchOptions = async () => {
  const options = consumeLaunchOptions();
  const user = options.signInAs ? await storeSession(options.signInAs) : null;
  const language = options.language ?? user?.language;
  if (language) usePreferencesStore.setState({ language });
};

const postSignInCode = async (response) => {
  if (response.config.url === '/auth/request-code') {
    const signInCode = await fetchSignInCode(JSON.parse(response.config.data).phone);
    window.parent.postMessage({ signInCode });
  }
  return response;
};

const subscribeToColorScheme = (listener) => Appearance.addChangeListener(listener).remove;

const PreviewApp = () => {
  const [isReady, setIsReady] = useState(false);
  // react-native-web's useColorScheme resubscribes on each render, so it can miss a change.
  const colorScheme = useSyncExternalStore(subscribeToColorScheme, Appearance.getColorScheme);

  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(postSignInCode);
    applyLaunchOptions().finally(() => setIsReady(true));
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, []);

  return (
    <ColorSchemeContext value={colorScheme}>
      {isReady && <App platform={previewPlatform} />}
    </ColorSchemeContext>
  );
};

export default PreviewApp;
