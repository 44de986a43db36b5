import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Sends Android's back button to `onBack` and disables the swipe that closes the screen.
 * `usePreventRemove` does not fire on the only route of a stack, where back exits the app.
 */
export const useStepBack = (onBack) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
};
