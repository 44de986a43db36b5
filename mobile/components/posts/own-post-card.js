import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PostMenu from './post-menu';
import PostPicture from './post-picture';
import PostTerms from './post-terms';
import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { formatPostTitle } from '../../utils/post-title';
import MonthlyWage from '../matching/monthly-wage';
import Button from '../ui/button';
import Card from '../ui/card';
import IconButton from '../ui/icon-button';
import Pill from '../ui/pill';
import Text from '../ui/text';

const STATE_PILLS = {
  open: { tone: 'primary', icon: 'eye' },
  paused: { tone: 'warning', icon: 'pause' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
};

const OwnPostCard = ({ post, onShowMatches }) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { navigate } = useNavigation();

  return (
    <Card>
      <View style={[styles.row, styles.heading]}>
        {!isNarrowWindow && <PostPicture post={post} />}
        <View style={styles.labels}>
          <Text weight="semibold">{formatPostTitle(post, t)}</Text>
          <Pill label={t(`posts.states.${post.state}`)} {...STATE_PILLS[post.state]} />
        </View>
        {/* FlashList reuses a card for another post; an open confirmation must not follow. */}
        <PostMenu key={post.id} post={post} />
      </View>
      <PostTerms post={post} />
      <MonthlyWage min={post.budgetMin} max={post.budgetMax} />
      {post.state !== 'closed' && (
        <View style={styles.row}>
          <Button
            compact
            variant="tint"
            icon="people"
            label={t('posts.seeMatches')}
            onPress={onShowMatches}
            style={styles.matchesButton}
          />
          <IconButton
            variant="filled"
            icon="create-outline"
            label={t('posts.edit')}
            onPress={() => navigate('PostEditor', { postId: post.id })}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  heading: { marginRight: -SPACING.md },
  labels: { alignItems: 'flex-start', flex: 1, gap: SPACING.xs },
  matchesButton: { flex: 1 },
});

export default OwnPostCard;
