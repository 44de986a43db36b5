import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { playSelectionHaptic } from '../../utils/haptics';
import Card from '../ui/card';
import Icon from '../ui/icon';
import IconTile from '../ui/icon-tile';
import Text from '../ui/text';

/** `role` is checkbox or radio. The picture is a `service` pictogram, or an `icon` in a `tone`. */
const ChoiceTile = ({ role, label, hint, selected, onPress, style, ...iconProps }) => {
  const { colors } = useTheme();

  const selectTile = () => {
    playSelectionHaptic();
    onPress();
  };

  return (
    <Card
      role={role}
      aria-label={label}
      aria-checked={selected}
      accessibilityHint={hint}
      selected={selected}
      onPress={selectTile}
      style={[styles.tile, !selected && { borderColor: colors.borderStrong }, style]}
    >
      <IconTile size={44} {...iconProps} />
      <View style={styles.labels}>
        <Text variant="tag" weight="semibold" align="center">
          {label}
        </Text>
        {hint && (
          <Text variant="caption" align="center" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      {selected && <Icon name="checkmark-circle" size={18} color="primary" style={styles.mark} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  labels: { alignSelf: 'stretch', gap: 2 },
  hint: { paddingHorizontal: SPACING.xs },
  mark: { position: 'absolute', right: 2, top: 2 },
});

export default ChoiceTile;
