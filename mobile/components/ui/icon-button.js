import { StyleSheet } from 'react-native';

import Icon from './icon';
import Pressable from './pressable';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const VARIANTS = {
  plain: { foreground: 'text', iconSize: 24 },
  filled: { background: 'fill', foreground: 'text', iconSize: 22 },
  primary: { background: 'primary', foreground: 'onPrimary', iconSize: 22 },
};

const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color,
  disabled,
  style,
  ...pressableProps
}) => {
  const { colors } = useTheme();
  const { background, foreground, iconSize } = VARIANTS[variant];

  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.full, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});

export default IconButton;
