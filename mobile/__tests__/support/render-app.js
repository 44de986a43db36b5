import { renderAsync, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from './fake-platform';
import { setUpUser } from './interactions';
import App from '../../App';
import { navigationRef } from '../../navigation/navigation-ref';
import { startSession } from '../../services/session-service';
import { configureTokenStorage } from '../../services/token-storage';

/** Renders the whole app: as on a fresh install, or with the stored session of `me`. */
export const renderApp = async ({ me, platform = createFakePlatform() } = {}) => {
  if (me) {
    configureTokenStorage(platform.secureStore);
    await startSession({ token: 'test-token', user: me });
  }

  await renderAsync(<App platform={platform} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: setUpUser(), platform };
};
