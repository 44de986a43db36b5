import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import ReviewItem from './review-item';
import { useUserReviews } from '../../hooks/use-reviews';
import Button from '../ui/button';
import Card from '../ui/card';
import Divider from '../ui/divider';
import SectionState from '../ui/section-state';
import Text from '../ui/text';

const RECENT_REVIEW_COUNT = 2;
const COMMENT_LINE_COUNT = 4;

const ReviewPreviews = ({ userId }) => {
  const query = useUserReviews(userId);
  if (!query.data) return <SectionState query={query} />;

  return query.data.slice(0, RECENT_REVIEW_COUNT).map((review, index) => (
    <Fragment key={review.id}>
      {index > 0 && <Divider />}
      <ReviewItem review={review} numberOfLines={COMMENT_LINE_COUNT} />
    </Fragment>
  ));
};

const RecentReviews = ({ userId, ratingCount }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  if (ratingCount === 0) {
    return (
      <Card title={t('reviews.list.title')}>
        <Text variant="secondary">{t('reviews.list.noneYet')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('reviews.list.title')}>
      <ReviewPreviews userId={userId} />
      <Button
        label={t('reviews.list.seeAll', { ratingCount })}
        variant="secondary"
        compact
        onPress={() => navigate('UserReviews', { userId })}
      />
    </Card>
  );
};

export default RecentReviews;
