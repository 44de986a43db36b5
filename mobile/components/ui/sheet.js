import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from './icon-button';
import Overlay from './overlay';
import Text from './text';
import { useAnimatedNumber } from './use-animated-number';
import { DURATIONS_MS, RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const TRANSITION_MS = DURATIONS_MS.medium;

/** Sheets are drawn above every view, so the app lock sets this to true to hide the open ones. */
export const SheetsHiddenContext = createContext(false);

const SheetPanel = ({ visible, onClose, title, footer, scrollRef, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useAnimatedNumber(visible ? 1 : 0, { duration: TRANSITION_MS, initialValue: 0 });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const closeSheet = () => onClose();

  return (
    <Overlay onRequestClose={closeSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={!visible}
        style={[
          styles.container,
          { paddingTop: insets.top + SPACING.xxl },
          !visible && styles.closing,
        ]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={styles.scrim} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={closeSheet}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
            slideStyle,
          ]}
        >
          {title && (
            <View style={styles.titleRow}>
              <Text role="heading" variant="subtitle" style={styles.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('ui.close')}
                color="textSecondary"
                onPress={closeSheet}
              />
            </View>
          )}
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

/** Keeps the panel mounted from the time it opens until its closing transition ends. */
const Sheet = ({ visible, ...panelProps }) => {
  const isHidden = useContext(SheetsHiddenContext);
  const [isMounted, setIsMounted] = useState(false);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    if (visible || !isMounted) return undefined;

    const timer = setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isMounted, visible]);

  return isMounted && !isHidden ? <SheetPanel visible={visible} {...panelProps} /> : null;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
  panel: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    flexShrink: 1,
    paddingTop: SPACING.md,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});

export default Sheet;
