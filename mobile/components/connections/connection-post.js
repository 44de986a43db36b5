import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useAreaName } from '../../hooks/use-area-name';
import { useFormatters } from '../../hooks/use-formatters';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useTheme } from '../../hooks/use-theme';
import { formatPostTitle } from '../../utils/post-title';
import Icon from '../ui/icon';
import IconTile from '../ui/icon-tile';
import Pressable from '../ui/pressable';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

/** The post that `connection` is about. A helper can open it for as long as it is listed. */
const ConnectionPost = ({ connection, background = 'background' }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { navigate } = useNavigation();
  const { formatDistance, formatWageRange } = useFormatters();
  const formatAreaName = useAreaName();
  const { post, otherUser, distanceKm, isProfileVisible } = connection;
  if (!post) return null;

  const canOpenPost = otherUser.role === 'family' && isProfileVisible && post.state === 'open';
  const Container = canOpenPost ? Pressable : View;
  const locationParts = [formatAreaName(post.areaName)];
  if (distanceKm !== null) locationParts.push(formatDistance(distanceKm));

  return (
    <Container
      onPress={canOpenPost ? () => navigate('PostDetail', { postId: post.id }) : undefined}
      style={[styles.post, { backgroundColor: colors[background] }]}
    >
      {!isNarrowWindow && <IconTile service={post.services[0]} />}
      <View style={styles.labels}>
        <Text variant="label">{formatPostTitle(post, t)}</Text>
        <WrappingRow style={styles.details}>
          <Text variant="tag" color="text">
            {formatWageRange(post.budgetMin, post.budgetMax)}
          </Text>
          <Text variant="tag" weight="regular" color="textSecondary">
            {locationParts.join(' · ')}
          </Text>
        </WrappingRow>
      </View>
      {canOpenPost && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  post: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 10,
  },
  labels: { flex: 1 },
  details: { rowGap: 0 },
});

export default ConnectionPost;
