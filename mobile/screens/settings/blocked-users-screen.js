import { useTranslation } from 'react-i18next';

import BlockedUserCard from '../../components/settings/blocked-user-card';
import Banner from '../../components/ui/banner';
import EmptyState from '../../components/ui/empty-state';
import Header from '../../components/ui/header';
import PagedList from '../../components/ui/paged-list';
import Screen from '../../components/ui/screen';
import { useBlocks } from '../../hooks/use-blocks';

const getBlockedId = (block) => block.blockedId;

// Without the key, a recycled card would show its open sheet for another user.
const renderBlock = ({ item }) => <BlockedUserCard key={item.blockedId} block={item} />;

const BlockedUsersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useBlocks();

  return (
    <Screen
      padded={false}
      header={<Header title={t('settings.blocked.title')} onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        keyExtractor={getBlockedId}
        renderItem={renderBlock}
        header={
          query.data?.length > 0 && (
            <Banner icon="shield-checkmark" message={t('settings.blocked.hint')} />
          )
        }
        emptyState={
          <EmptyState
            illustration="noBlockedUsers"
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
            action={{
              label: t('safety.title'),
              icon: 'shield',
              variant: 'tint',
              onPress: () => navigation.navigate('SafetyTips'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
