import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import TabBar from './tab-bar';
import { useBadgeCounts } from '../hooks/use-badge-counts';
import { useMe } from '../hooks/use-me';
import ConnectionsScreen from '../screens/connections/connections-screen';
import FamilyHomeScreen from '../screens/home/family-home-screen';
import HelperHomeScreen from '../screens/home/helper-home-screen';
import SafetyScreen from '../screens/safety/safety-screen';
import MeScreen from '../screens/settings/me-screen';

const HOME_SCREENS_BY_ROLE = { family: FamilyHomeScreen, helper: HelperHomeScreen };

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = () => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const { incomingRequestCount, unreadMessageCount } = useBadgeCounts();
  const newCount = incomingRequestCount + unreadMessageCount;

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Home"
        component={HOME_SCREENS_BY_ROLE[me.role]}
        options={{ title: t('navigation.home') }}
      />
      <Tab.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={{
          title: t('navigation.connections'),
          tabBarBadge: newCount,
          tabBarAccessibilityLabel:
            newCount > 0 ? t('navigation.connectionsWithCount', { newCount }) : undefined,
        }}
      />
      <Tab.Screen
        name="Safety"
        component={SafetyScreen}
        options={{ title: t('navigation.safety') }}
      />
      <Tab.Screen name="Me" component={MeScreen} options={{ title: t('navigation.me') }} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
