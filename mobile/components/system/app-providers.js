import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../../locales';
import { PlatformProvider } from '../../platform/platform-context';
import { queryClient } from '../../services/query-client';

const AppProviders = ({ platform, children }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <platform.keyboard.Provider>
        <PlatformProvider platform={platform}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </I18nextProvider>
        </PlatformProvider>
      </platform.keyboard.Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
