import { useTranslation } from 'react-i18next';

import LockedReview from './locked-review';
import { useFormatters } from '../../hooks/use-formatters';
import { roundUpToMinute } from '../../utils/calendar';
import Card from '../ui/card';
import EmptyState from '../ui/empty-state';
import ListRow from '../ui/list-row';

/** Says why the form is not open: the review is locked, cannot be written yet, or never can. */
const ClosedReview = ({ user, status: { review, opensAt } }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (review) return <LockedReview user={user} review={review} />;
  if (!opensAt) {
    return (
      <EmptyState
        illustration="reviewNotAllowed"
        title={t('reviews.notAllowed')}
        message={t('errors.review_not_allowed')}
      />
    );
  }
  return (
    <EmptyState
      illustration="reviewTooEarly"
      title={t('reviews.tooEarly.title')}
      message={t('errors.review_too_early')}
    >
      <Card list>
        <ListRow
          icon="time"
          tone="warning"
          title={formatDateTime(roundUpToMinute(opensAt))}
          subtitle={t('reviews.tooEarly.opensAt')}
        />
      </Card>
    </EmptyState>
  );
};

export default ClosedReview;
