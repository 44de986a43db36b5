import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FontScaleLimit from './font-scale-limit';
import ScrollEdge from './scroll-edge';
import StatusArea from './status-area';
import { useScrollOverflow } from './use-scroll-overflow';
import { SPACING } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';

// Keeps the edge of the focused field and two lines of its error above the footer.
const CARET_CLEARANCE = 60;

const Screen = ({
  header,
  footer,
  scrollable = false,
  padded = true,
  background = 'background',
  topColor = background,
  refreshControl,
  scrollRef,
  onScroll,
  contentStyle,
  children,
}) => {
  const { colors } = useTheme();
  const { keyboard } = usePlatform();
  const isKeyboardOpen = useIsKeyboardOpen();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { overflowsTop, overflowsBottom, scrollProps } = useScrollOverflow(onScroll);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const hasFooterBorder = background !== 'surface' || overflowsBottom || isKeyboardOpen;

  const rootStyle = [styles.fill, { backgroundColor: colors[background] }];
  const bodyStyle = [
    padded && styles.padded,
    { paddingBottom: (padded ? SPACING.lg : 0) + (footer ? 0 : bottomInset) },
    contentStyle,
  ];
  const topBars = (
    <FontScaleLimit>
      <StatusArea color={topColor} />
      {header}
    </FontScaleLimit>
  );
  const footerBar = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { borderTopColor: hasFooterBorder ? colors.border : colors.surface },
        { backgroundColor: colors.surface, paddingBottom: bottomInset + SPACING.md },
      ]}
    >
      {footer}
    </View>
  );

  if (!scrollable) {
    return (
      <keyboard.AvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={rootStyle}
      >
        {topBars}
        <View style={[styles.fill, bodyStyle]}>{children}</View>
        {footerBar}
      </keyboard.AvoidingView>
    );
  }

  return (
    <View style={rootStyle}>
      {topBars}
      {overflowsTop && topColor !== 'cover' && <ScrollEdge />}
      <keyboard.AwareScrollView
        {...scrollProps}
        ref={scrollRef}
        bottomOffset={Math.max(footerHeight - bottomInset, 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, bodyStyle]}>{children}</View>
      </keyboard.AwareScrollView>
      <keyboard.StickyView offset={{ opened: bottomInset }}>{footerBar}</keyboard.StickyView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    borderTopWidth: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});

export default Screen;
