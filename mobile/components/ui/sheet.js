import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FontScaleLimit, { MaxFontScaleContext } from './font-scale-limit';
import Overlay from './overlay';
import ScrollEdge from './scroll-edge';
import SheetHeader from './sheet-header';
import { useAnimatedNumber } from './use-animated-number';
import { useDragToClose } from './use-drag-to-close';
import { useScrollOverflow } from './use-scroll-overflow';
import { DURATIONS_MS, MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';

const TRANSITION_MS = DURATIONS_MS.medium;

/** Sheets are drawn above every view, so the app lock sets this to true to hide the open ones. */
export const SheetsHiddenContext = createContext(false);

const SheetPanel = ({ visible, onClose, title, footer, scrollRef, children }) => {
  const { colors } = useTheme();
  const { keyboard } = usePlatform();
  const isKeyboardOpen = useIsKeyboardOpen();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { overflowsTop, overflowsBottom, scrollProps } = useScrollOverflow();
  const { dragDistance, dragProps } = useDragToClose(onClose);
  const progress = useAnimatedNumber(visible ? 1 : 0, { duration: TRANSITION_MS, initialValue: 0 });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));
  const closeSheet = () => onClose();

  return (
    <Overlay onRequestClose={closeSheet}>
      <keyboard.AvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={!visible}
        style={[
          styles.container,
          { paddingTop: insets.top + (isKeyboardOpen ? 0 : SPACING.xxl) },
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
          <FontScaleLimit>
            <SheetHeader title={title} onClose={closeSheet} {...dragProps} />
          </FontScaleLimit>
          {overflowsTop && <ScrollEdge />}
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {overflowsBottom && <ScrollEdge />}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </keyboard.AvoidingView>
    </Overlay>
  );
};

/** Keeps the panel mounted from the time it opens until its closing transition ends. */
const Sheet = ({ visible, ...panelProps }) => {
  // A notification can open another screen while a sheet is open.
  const isFocused = useIsFocused();
  const isHidden = useContext(SheetsHiddenContext) || !isFocused;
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

  if (!isMounted || isHidden) return null;

  // The content scrolls, so it does not inherit the limit of a bar that opens the sheet.
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <SheetPanel visible={visible} {...panelProps} />
    </MaxFontScaleContext>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
  panel: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    flexShrink: 1,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});

export default Sheet;
