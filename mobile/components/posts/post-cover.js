import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { ColorSchemeContext, useTheme } from '../../hooks/use-theme';
import WovenBorder from '../illustrations/woven-border';

export const COVER_PICTURE_SIZE = 56;

/** Continues the green header down to the woven border. `children` are the lines of text. */
const PostCover = ({ picture, children }) => {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={[styles.cover, { backgroundColor: colors.cover }]}>
      <View style={styles.summary}>
        {/* The cover is green in both schemes, and a dark tint would not stand out on it. */}
        <ColorSchemeContext value="light">{!isNarrowWindow && picture}</ColorSchemeContext>
        <View style={styles.labels}>{children}</View>
      </View>
      <WovenBorder height={14} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins cancel the padding of Screen.
  cover: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  labels: { flex: 1, gap: SPACING.xs },
});

export default PostCover;
