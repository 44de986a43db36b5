import { StyleSheet, View } from 'react-native';

import CountBadge from './count-badge';
import Pressable from './pressable';
import Text from './text';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { playSelectionHaptic } from '../../utils/haptics';

const Segment = ({ label, count, isSelected, onPress }) => {
  const { colors } = useTheme();

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
      onPress={onPress}
      style={[
        styles.segment,
        isSelected && [styles.selected, { backgroundColor: colors.surfaceRaised }],
      ]}
    >
      <Text
        variant="label"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={count} />
    </Pressable>
  );
};

const SegmentedControl = ({ options, value, onChange }) => {
  const { colors } = useTheme();

  const selectOption = (option) => {
    playSelectionHaptic();
    onChange(option.value);
  };

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: RADII.md, flexDirection: 'row', padding: SPACING.xs },
  // Widths follow the labels: equal widths would break long Afaan Oromoo words.
  segment: {
    alignItems: 'center',
    borderRadius: RADII.sm,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  label: { flexShrink: 1 },
});

export default SegmentedControl;
