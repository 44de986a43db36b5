import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const MIN_OPACITY = 0.45;
const REPEAT_INDEFINITELY = -1;

const Skeleton = ({ width = '100%', height = 14, radius = RADII.sm, style }) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: DURATIONS_MS.long });
    opacity.set(withRepeat(fade, REPEAT_INDEFINITELY, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { backgroundColor: colors.track, borderRadius: radius, height, width },
        pulseStyle,
        style,
      ]}
    />
  );
};

export default Skeleton;
