import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { formatPostTitle } from '../../utils/post-title';
import WovenBorder from '../illustrations/woven-border';
import IconTile from '../ui/icon-tile';
import Text from '../ui/text';

const PostCover = ({ post }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonthlyWage } = useFormatters();

  return (
    <View style={[styles.cover, { backgroundColor: colors.cover }]}>
      <View style={styles.summary}>
        <IconTile service={post.services[0]} size={60} />
        <View style={styles.labels}>
          <Text role="heading" variant="subtitle" weight="bold" color="onCover">
            {formatPostTitle(post, t)}
          </Text>
          <Text weight="semibold" color="onCoverSecondary">
            {formatMonthlyWage(post.budgetMin, post.budgetMax)}
          </Text>
        </View>
      </View>
      <WovenBorder height={14} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The cover continues the header, past the screen's padding.
  cover: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  labels: { flex: 1, gap: SPACING.xs },
});

export default PostCover;
