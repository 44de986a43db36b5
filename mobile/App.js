import { ErrorBoundary } from 'react-error-boundary';

import AppLock from './components/app-lock/app-lock';
import AppProviders from './components/system/app-providers';
import ToastHost from './components/ui/toast-host';
import { useStartup } from './hooks/use-startup';
import RootNavigator from './navigation/root-navigator';
import CrashScreen from './screens/system/crash-screen';
import { queryClient } from './services/query-client';

// Cached data that caused a crash would cause it again, also after a restart.
const discardCachedData = () => queryClient.clear();

/** `platform` holds the device adapters; each entry point passes its own. */
const App = ({ platform }) => {
  const isReady = useStartup(platform);
  if (!isReady) return null;

  return (
    <AppProviders platform={platform}>
      <AppLock>
        <ToastHost>
          <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardCachedData}>
            <RootNavigator />
          </ErrorBoundary>
        </ToastHost>
      </AppLock>
    </AppProviders>
  );
};

export default App;
