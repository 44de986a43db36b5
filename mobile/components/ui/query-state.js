import { useTranslation } from 'react-i18next';

import CardSkeleton from './card-skeleton';
import EmptyState from './empty-state';
import ErrorState from './error-state';

/** A 404 overrides cached data, because the record was removed or its owner blocked the user. */
export const isUnavailable = (query) => query.error?.status === 404;

/** Calls `children` with the data of `query`, or renders the reason that there is none. */
const QueryState = ({ query, skeleton = <CardSkeleton />, children }) => {
  const { t } = useTranslation();

  if (isUnavailable(query)) {
    return (
      <EmptyState
        illustration="unavailable"
        title={t('ui.unavailable.title')}
        message={t('ui.unavailable.message')}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        title={t('ui.offline.title')}
        message={t('ui.offline.message')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;

  return skeleton;
};

export default QueryState;
