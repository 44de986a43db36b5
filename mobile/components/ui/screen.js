import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScrollEdge from './scroll-edge';
import StatusArea from './status-area';
import { useScrollOverflow } from './use-scroll-overflow';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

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
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { overflowsTop, overflowsBottom, scrollProps } = useScrollOverflow(onScroll);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const hasFooterBorder = background !== 'surface' || overflowsBottom;

  const rootStyle = [styles.fill, { backgroundColor: colors[background] }];
  const bodyStyle = [
    padded && styles.padded,
    { paddingBottom: (padded ? SPACING.lg : 0) + (footer ? 0 : bottomInset) },
    contentStyle,
  ];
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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={rootStyle}
      >
        <StatusArea color={topColor} />
        {header}
        <View style={[styles.fill, bodyStyle]}>{children}</View>
        {footerBar}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={rootStyle}>
      <StatusArea color={topColor} />
      {header}
      {overflowsTop && topColor !== 'cover' && <ScrollEdge />}
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, bodyStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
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
