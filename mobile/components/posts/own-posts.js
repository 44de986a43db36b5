import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import NoPosts from './no-posts';
import OwnPostCard from './own-post-card';
import AccountNotices from '../home/account-notices';
import Button from '../ui/button';
import PagedList from '../ui/paged-list';

const OwnPosts = ({ query, onShowMatches }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <PagedList
      query={query}
      header={
        <>
          <AccountNotices />
          {query.data?.length > 0 && (
            <Button label={t('posts.create')} icon="add" onPress={() => navigate('PostEditor')} />
          )}
        </>
      }
      renderItem={({ item: post }) => (
        <OwnPostCard post={post} onShowMatches={() => onShowMatches(post.id)} />
      )}
      emptyState={<NoPosts />}
    />
  );
};

export default OwnPosts;
