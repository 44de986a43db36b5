import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './icon';
import Text from './text';
import { DURATIONS_MS, RADII, SPACING } from '../../constants/theme';
import { ColorSchemeContext, useTheme } from '../../hooks/use-theme';
import { hideToast, useToastStore } from '../../stores/toast-store';

const TOAST_DURATION_MS = 4000;

/** Toasts appear at the top, where neither the keyboard nor a screen's main action is. */
const ToastHost = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;

    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Animated.View
        key={toast.message}
        entering={FadeInUp.duration(DURATIONS_MS.medium)}
        style={[styles.toast, { backgroundColor: colors.inverse }]}
      >
        <ColorSchemeContext value="dark">
          <Icon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color={toast.isError ? 'danger' : 'primary'}
          />
          <Text variant="label" weight="medium" style={styles.message}>
            {toast.message}
          </Text>
        </ColorSchemeContext>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  host: {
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

export default ToastHost;
