import { useTranslation } from 'react-i18next';

import ConnectButton from '../../components/connections/connect-button';
import PostContent from '../../components/posts/post-content';
import PostSkeleton from '../../components/posts/post-skeleton';
import CoverScreen from '../../components/profile/detail/cover-screen';
import ProfileActions from '../../components/profile/detail/profile-actions';
import { isUnavailable } from '../../components/ui/query-state';
import { usePost } from '../../hooks/use-posts';
import { formatPostTitle } from '../../utils/post-title';

const TITLE_OFFSET = 40;

const PostDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const post = isUnavailable(query) ? undefined : query.data;

  const footer = post && (
    <ConnectButton recipient={post.family} jobPostId={post.id} connectStatus={post.connectStatus} />
  );

  return (
    <CoverScreen
      query={query}
      title={post && formatPostTitle(post, t)}
      titleOffset={TITLE_OFFSET}
      actions={post && <ProfileActions user={post.family} connectStatus={post.connectStatus} />}
      footer={footer}
      skeleton={<PostSkeleton />}
    >
      {() => <PostContent post={post} />}
    </CoverScreen>
  );
};

export default PostDetailScreen;
