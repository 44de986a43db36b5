import { StyleSheet } from 'react-native';

import Icon from './icon';
import Pressable from './pressable';
import ServiceIcon from './service-icon';
import Text from './text';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const CHIP_HEIGHT = 40;

const Chip = ({
  label,
  icon,
  service,
  trailingIcon,
  selected = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const foreground = selected ? 'onPrimary' : 'text';

  return (
    <Pressable
      aria-label={label}
      aria-selected={selected}
      hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.neutralBorder },
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      {service && (
        <ServiceIcon service={service} size={18} color={selected ? foreground : undefined} />
      )}
      <Text variant="label" weight="medium" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADII.xl,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

export default Chip;
