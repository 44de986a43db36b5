import { useTranslation } from 'react-i18next';

import RatingOverview from '../../components/reviews/rating-overview';
import ReviewItem from '../../components/reviews/review-item';
import Card from '../../components/ui/card';
import EmptyState from '../../components/ui/empty-state';
import Header from '../../components/ui/header';
import PagedList from '../../components/ui/paged-list';
import { isUnavailable } from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';
import { useUserReviews } from '../../hooks/use-reviews';
import { useUserProfile } from '../../hooks/use-user-profile';

const renderReview = ({ item }) => (
  <Card>
    <ReviewItem review={item} />
  </Card>
);

const UserReviewsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwnList = useMe().data.id === userId;
  const query = useUserReviews(userId);
  const { data: profile } = useUserProfile(userId);
  const hasOverview = profile?.ratingCount > 0 && !isUnavailable(query);

  const connectionsAction = {
    label: t('reviews.list.openConnections'),
    variant: 'tint',
    onPress: () => navigation.popTo('Tabs', { screen: 'Connections', params: { view: 'active' } }),
  };

  return (
    <Screen
      padded={false}
      header={
        <Header
          title={isOwnList ? t('reviews.list.ownTitle') : t('reviews.list.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderReview}
        header={hasOverview && <RatingOverview profile={profile} />}
        emptyState={
          <EmptyState
            illustration="noReviews"
            title={t('reviews.list.emptyTitle')}
            message={t('reviews.list.emptyMessage')}
            action={isOwnList && connectionsAction}
          />
        }
      />
    </Screen>
  );
};

export default UserReviewsScreen;
