import { useEffect, useState } from 'react';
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

// react-native-web's useColorScheme misses a change when a render reads its media query first.
const useBrowserColorScheme = () => {
  const [colorScheme, setColorScheme] = useState(Appearance.getColorScheme);

  useEffect(() => {
    const mediaQuery = matchMedia('(prefers-color-scheme: dark)');
    const handleChange = ({ matches }) => setColorScheme(matches ? 'dark' : 'light');
    mediaQuery.addEventListener('change', handleChange);
    return () => mediaQuery.removeEventListener('change', handleChange);
  }, []);

  return colorScheme;
};

const PreviewApp = () => {
  const [isReady, setIsReady] = useState(false);
  const colorScheme = useBrowserColorScheme();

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
