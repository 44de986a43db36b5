import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StatusArea from './status-area';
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
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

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
        background !== 'surface' && { borderTopColor: colors.border, borderTopWidth: 1 },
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
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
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
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

export default Screen;
