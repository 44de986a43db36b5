import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBar from './offline-bar';
import { useIsOnline } from '../../hooks/use-is-online';
import { useTheme } from '../../hooks/use-theme';

// Visited tabs stay mounted, and the StatusBar that mounted last would apply to all of them.
const FocusAwareStatusBar = ({ style }) => (useIsFocused() ? <StatusBar style={style} /> : null);

/** Fills the top inset with the token `color`, or with the Offline bar. */
const StatusArea = ({ color }) => {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // The lock and crash screens are rendered outside the navigator.
  const ScreenStatusBar = useContext(NavigationContext) ? FocusAwareStatusBar : StatusBar;
  const hasDarkBackground = isDark || !isOnline || color === 'cover';

  return (
    <View style={{ backgroundColor: colors[isOnline ? color : 'inverse'], paddingTop: insets.top }}>
      <ScreenStatusBar style={hasDarkBackground ? 'light' : 'dark'} />
      {!isOnline && <OfflineBar />}
    </View>
  );
};

export default StatusArea;
