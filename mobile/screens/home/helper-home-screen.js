import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AccountNotices, { hasAccountNotice } from '../../components/home/account-notices';
import HomeHeader from '../../components/home/home-header';
import JobCard from '../../components/matching/job-card';
import JobFilters from '../../components/matching/job-filters';
import EmptyState from '../../components/ui/empty-state';
import PagedList from '../../components/ui/paged-list';
import Screen from '../../components/ui/screen';
import { usePostMatches } from '../../hooks/use-matches';
import { useMe } from '../../hooks/use-me';

const NO_FILTERS = { service: null, maxKm: null };

const HelperHomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePostMatches(filters);
  const isFiltered = filters.service !== null || filters.maxKm !== null;

  const header = (
    <HomeHeader title={t('matching.jobs.title')}>
      <JobFilters filters={filters} onChange={setFilters} />
    </HomeHeader>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="noJobs"
      title={t('matching.noFilteredJobs.title')}
      message={t('matching.noFilteredJobs.message')}
      action={{ label: t('matching.filters.clear'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      illustration="noJobs"
      title={t('matching.noJobs.title')}
      message={t('matching.noJobs.message')}
      action={{
        label: t('matching.noJobs.action'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('ProfileEdit'),
      }}
    />
  );

  return (
    <Screen padded={false} header={header}>
      <PagedList
        // A list with other filters starts at its top.
        key={`${filters.service}-${filters.maxKm}`}
        query={query}
        header={hasAccountNotice(me) && <AccountNotices />}
        keyExtractor={(match) => match.post.id}
        renderItem={({ item: match }) => (
          <JobCard
            match={match}
            onPress={() => navigation.navigate('PostDetail', { postId: match.post.id })}
          />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default HelperHomeScreen;
