import { NavigationContainer } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';

import { createMe } from './factories';
import { createFakePlatform } from './fake-platform';
import { setUpUser } from './interactions';
import { createTestNavigator } from './test-navigator';
import AppProviders from '../../components/system/app-providers';
import ToastHost from '../../components/ui/toast-host';
import { QUERY_KEYS } from '../../constants/query-keys';
import { navigationRef } from '../../navigation/navigation-ref';
import { queryClient } from '../../services/query-client';
import { configureTokenStorage } from '../../services/token-storage';
import { useAuthStore } from '../../stores/auth-store';
import { usePreferencesStore } from '../../stores/preferences-store';

const STUBBED_ROUTE_NAMES = [
  'BlockedUsers',
  'Chat',
  'Code',
  'ConfirmAccount',
  'DeleteAccount',
  'HelpLines',
  'Language',
  'PostDetail',
  'PostEditor',
  'Previous',
  'Privacy',
  'ProfileDetail',
  'ProfileEdit',
  'Report',
  'Review',
  'SafetyTip',
  'SafetyTips',
  'Settings',
  'SignIn',
  'Tabs',
  'UserReviews',
  'Verification',
];

const Stack = createTestNavigator();

const StubScreen = () => null;

/** Renders `Screen` as the route `Subject`, above the route `Previous`. Other routes are stubs. */
export const renderScreen = async (
  Screen,
  {
    params,
    me = createMe(),
    language = 'en',
    isOnline = true,
    canGoBack = true,
    platform = createFakePlatform(),
  } = {},
) => {
  configureTokenStorage(platform.secureStore);
  onlineManager.setOnline(isOnline);
  usePreferencesStore.setState({ language });
  if (me) {
    useAuthStore.setState({ status: 'signedIn', token: 'test-token', userId: me.id });
    queryClient.setQueryData(QUERY_KEYS.me, me);
  }

  const subjectRoute = { name: 'Subject', params };
  const routes = canGoBack ? [{ name: 'Previous' }, subjectRoute] : [subjectRoute];

  // As in the app, a screen of a signed-in user unmounts when the session ends.
  const SubjectScreen = (props) => {
    const isSignedIn = useAuthStore((state) => state.status === 'signedIn');
    return me && !isSignedIn ? null : <Screen {...props} />;
  };

  await renderAsync(
    <AppProviders platform={platform}>
      <ToastHost>
        <NavigationContainer ref={navigationRef} initialState={{ routes }}>
          <Stack.Navigator>
            <Stack.Screen name="Subject" component={SubjectScreen} />
            {STUBBED_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={StubScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </ToastHost>
    </AppProviders>,
  );
  return { user: setUpUser(), platform };
};

export const getCurrentRoute = () => {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
};

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline));
