import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ReviewSubject from './review-subject';
import StarRow from './star-row';
import { useFormatters } from '../../hooks/use-formatters';
import Banner from '../ui/banner';
import Card from '../ui/card';
import Text from '../ui/text';

const LockedReview = ({ user, review }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <>
      <Banner
        tone="neutral"
        icon="lock-closed"
        title={t('reviews.locked')}
        message={t('errors.review_locked')}
      />
      <Card style={styles.rating}>
        <ReviewSubject user={user} caption={formatDate(review.createdAt)} />
        <StarRow stars={review.stars} size={32} />
        <Text variant="heading">{t(`reviews.words.${review.stars}`)}</Text>
      </Card>
      {review.comment ? (
        <Card title={t('reviews.form.comment')}>
          <Text>{review.comment}</Text>
        </Card>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  rating: { alignItems: 'center' },
});

export default LockedReview;
