import { useTranslation } from 'react-i18next';

import ClosedReview from '../../components/reviews/closed-review';
import ReviewForm from '../../components/reviews/review-form';
import ReviewSkeleton from '../../components/reviews/review-skeleton';
import { useIsFormOpen } from '../../components/reviews/use-is-form-open';
import Button from '../../components/ui/button';
import Header from '../../components/ui/header';
import QueryState from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { useConnection } from '../../hooks/use-connections';
import { useReviewStatus } from '../../hooks/use-reviews';

const ReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const connectionQuery = useConnection(route.params.connectionId);
  const statusQuery = useReviewStatus(route.params.connectionId);
  const { data: connection } = connectionQuery;
  const { data: status } = statusQuery;
  const isFormOpen = useIsFormOpen(status);
  const header = <Header title={t('reviews.title')} onClose={navigation.goBack} />;

  if (connection && isFormOpen) {
    return <ReviewForm connection={connection} review={status.review} header={header} />;
  }
  return (
    <Screen
      scrollable
      header={header}
      footer={
        status && (
          <Button variant="secondary" label={t('ui.back')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <QueryState query={connection ? statusQuery : connectionQuery} skeleton={<ReviewSkeleton />}>
        {() => <ClosedReview user={connection.otherUser} status={status} />}
      </QueryState>
    </Screen>
  );
};

export default ReviewScreen;
