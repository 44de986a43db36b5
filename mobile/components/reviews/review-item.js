import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StarRow from './star-row';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import Avatar from '../ui/avatar';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

const ReviewItem = ({ review, numberOfLines }) => {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();

  return (
    <View style={styles.review}>
      <View style={styles.author}>
        <Avatar name={review.authorName} size={40} />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={1}>
            {review.authorName ?? t('reviews.anonymous')}
          </Text>
          <WrappingRow>
            <StarRow stars={review.stars} />
            <Text variant="caption">{formatRelativeTime(review.createdAt)}</Text>
          </WrappingRow>
        </View>
      </View>
      {review.comment ? <Text numberOfLines={numberOfLines}>{review.comment}</Text> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  review: { gap: SPACING.sm },
  author: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});

export default ReviewItem;
