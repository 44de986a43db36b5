import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import ListRow from './list-row';
import { useAnimatedNumber } from './use-animated-number';
import { DURATIONS_MS, RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { playSelectionHaptic } from '../../utils/haptics';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

const SwitchTrack = ({ isOn }) => {
  const { colors } = useTheme();
  const offset = useAnimatedNumber(isOn ? THUMB_OFFSET : 0, { duration: DURATIONS_MS.short });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onInverse },
          thumbStyle,
        ]}
      />
    </View>
  );
};

const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const toggleValue = () => {
    playSelectionHaptic();
    onValueChange(!value);
  };

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchTrack isOn={value} />}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: RADII.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
  },
  thumb: {
    borderRadius: RADII.full,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
});

export default SwitchRow;
