import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { navigationRef } from './navigation-ref';
import { ROUTES_BY_STAGE } from './routes';
import SignedInEffects from '../components/system/signed-in-effects';
import { useNavigationStage } from '../hooks/use-navigation-stage';
import { useTheme } from '../hooks/use-theme';

const Stack = createStackNavigator();

const createNavigationTheme = ({ colors, isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, background: colors.background },
});

const RootNavigator = () => {
  const theme = useTheme();
  const stage = useNavigationStage();
  const isMotionReduced = useReducedMotion();

  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: isMotionReduced ? 'none' : undefined,
  };

  // The key unmounts the screens of the previous stage at once. During a closing transition
  // they would render without their user, and request data without a token.
  return (
    <>
      <NavigationContainer key={stage} ref={navigationRef} theme={createNavigationTheme(theme)}>
        <Stack.Navigator screenOptions={screenOptions}>
          {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {stage === 'main' && <SignedInEffects />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootNavigator;
