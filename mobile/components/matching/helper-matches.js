import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import HelperCard from './helper-card';
import PostSelector from './post-selector';
import { useHelperMatches } from '../../hooks/use-matches';
import AccountNotices from '../home/account-notices';
import Banner from '../ui/banner';
import EmptyState from '../ui/empty-state';
import PagedList from '../ui/paged-list';

const HelperMatches = ({ posts, selectedPost, onSelectPost }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const postId = selectedPost.id;
  const query = useHelperMatches(postId);

  return (
    <PagedList
      query={query}
      header={
        <>
          <AccountNotices />
          <PostSelector posts={posts} selectedPost={selectedPost} onSelect={onSelectPost} />
          {selectedPost.state === 'paused' && (
            <Banner tone="warning" icon="pause-circle" message={t('matching.pausedPost')} />
          )}
        </>
      }
      keyExtractor={(match) => match.helper.id}
      renderItem={({ item: match }) => (
        <HelperCard
          match={match}
          onPress={() => navigate('ProfileDetail', { userId: match.helper.id, postId })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="noMatches"
          title={t('matching.noHelpers.title')}
          message={t('matching.noHelpers.message')}
          action={{
            label: t('posts.edit'),
            icon: 'create-outline',
            onPress: () => navigate('PostEditor', { postId }),
          }}
        />
      }
    />
  );
};

export default HelperMatches;
