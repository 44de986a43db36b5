import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from './use-animated-number';
import { DURATIONS_MS, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** `progress` is a fraction from 0 to 1. */
const ProgressBar = ({ progress, label, color = 'primary' }) => {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const animatedPercent = useAnimatedNumber(percent, { duration: DURATIONS_MS.medium });
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADII.full, overflow: 'hidden' },
  bar: { borderRadius: RADII.full, height: 6 },
});

export default ProgressBar;
