import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Returns a shared value that animates to `target` whenever `target` changes.
 * Reanimated skips the animation when the system requests reduced motion.
 */
export const useAnimatedNumber = (target, { duration, initialValue = target }) => {
  const number = useSharedValue(initialValue);

  useEffect(() => {
    number.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
  }, [duration, number, target]);

  return number;
};
