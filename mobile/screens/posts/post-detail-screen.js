import ConnectButton from '../../components/connections/connect-button';
import PostContent from '../../components/posts/post-content';
import ProfileActions from '../../components/profile/detail/profile-actions';
import Header from '../../components/ui/header';
import QueryRefreshControl from '../../components/ui/query-refresh-control';
import QueryState, { isUnavailable } from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { usePost } from '../../hooks/use-posts';

const PostDetailScreen = ({ navigation, route }) => {
  const query = usePost(route.params.postId);
  const post = isUnavailable(query) ? undefined : query.data;

  const header = (
    <Header
      color="onCover"
      background="cover"
      onBack={navigation.goBack}
      right={
        post && <ProfileActions profile={{ ...post.family, connectStatus: post.connectStatus }} />
      }
    />
  );

  const footer = post && (
    <ConnectButton recipient={post.family} jobPostId={post.id} connectStatus={post.connectStatus} />
  );

  return (
    <Screen
      scrollable
      topColor="cover"
      header={header}
      footer={footer}
      refreshControl={<QueryRefreshControl query={query} />}
    >
      <QueryState query={query}>{() => <PostContent post={post} />}</QueryState>
    </Screen>
  );
};

export default PostDetailScreen;
