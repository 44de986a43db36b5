import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './icon';
import Pressable from './pressable';
import Text from './text';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  tint: { background: 'primaryTint', foreground: 'primaryText' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerOutline: { background: 'surface', foreground: 'dangerText', border: 'dangerBorder' },
  link: { foreground: 'primaryText' },
};

const getDisabledTokens = (variant) => ({
  background: variant === 'link' ? undefined : 'fill',
  foreground: 'textTertiary',
});

const Button = ({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const { background, foreground, border } = disabled
    ? getDisabledTokens(variant)
    : VARIANTS[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} color={foreground} />}
      <Text weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});

export default Button;
