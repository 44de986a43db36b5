import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './icon';
import Text from './text';
import { RADII, SPACING } from '../../constants/theme';
import { ColorSchemeContext, useTheme } from '../../hooks/use-theme';

const ENTRANCE_OFFSET = -SPACING.xl;

/**
 * Appears at the top, where neither the keyboard nor a screen's main action is.
 * `entranceProgress` is a shared value from 0 to 1.
 */
const Toast = ({ message, isError, entranceProgress }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entranceProgress.get(),
    transform: [{ translateY: (1 - entranceProgress.get()) * ENTRANCE_OFFSET }],
  }));

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Animated.View
        testID="toast"
        style={[styles.toast, { backgroundColor: colors.inverse }, entranceStyle]}
      >
        <ColorSchemeContext value="dark">
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? 'danger' : 'primary'}
          />
          <Text variant="label" weight="medium" style={styles.message}>
            {message}
          </Text>
        </ColorSchemeContext>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    left: SPACING.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACING.lg,
  },
  toast: {
    alignItems: 'center',
    borderRadius: RADII.lg,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.24)',
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: { flexShrink: 1 },
});

export default Toast;
