import { useTranslation } from 'react-i18next';

import ReportRow from './report-row';
import Button from '../ui/button';
import Card from '../ui/card';
import EmptyState from '../ui/empty-state';
import SectionHeading from '../ui/section-heading';
import SectionState from '../ui/section-state';

const OwnReports = ({ query }) => {
  const { t } = useTranslation();
  const reports = query.data;

  return (
    <>
      <SectionHeading title={t('safety.reports.title')} />
      <Card list>
        {!reports && <SectionState query={query} />}
        {reports?.length === 0 && (
          <EmptyState
            compact
            illustration="noReports"
            title={t('safety.reports.emptyTitle')}
            message={t('safety.reports.emptyMessage')}
          />
        )}
        {reports?.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </Card>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('safety.reports.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};

export default OwnReports;
