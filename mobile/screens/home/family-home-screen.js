import { useTranslation } from 'react-i18next';

import HomeHeader from '../../components/home/home-header';
import HelperMatches from '../../components/matching/helper-matches';
import OwnPosts from '../../components/posts/own-posts';
import { BelowListHeaderContext } from '../../components/ui/dense-empty-state';
import Screen from '../../components/ui/screen';
import SegmentedControl from '../../components/ui/segmented-control';
import { useMe } from '../../hooks/use-me';
import { useOwnPosts } from '../../hooks/use-posts';

const VIEWS = ['posts', 'matches'];

/** The view and the selected post are route parameters, so that the post editor can set them. */
const FamilyHomeScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const postsQuery = useOwnPosts();
  const currentPosts = postsQuery.data?.filter((post) => post.state !== 'closed') ?? [];
  const selectedPost = currentPosts.find((post) => post.id === params?.postId) ?? currentPosts[0];
  const view = params?.view ?? (postsQuery.data?.length === 0 ? 'posts' : 'matches');
  const [firstName] = me.profile.displayName.split(' ');

  const showMatches = (postId) => navigation.setParams({ view: 'matches', postId });

  const header = (
    <HomeHeader title={t('matching.greeting', { name: firstName })}>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`matching.views.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
    </HomeHeader>
  );

  return (
    <Screen padded={false} header={header}>
      <BelowListHeaderContext value>
        {view === 'matches' && selectedPost ? (
          <HelperMatches
            posts={currentPosts}
            selectedPost={selectedPost}
            onSelectPost={showMatches}
          />
        ) : (
          <OwnPosts query={postsQuery} onShowMatches={showMatches} />
        )}
      </BelowListHeaderContext>
    </Screen>
  );
};

export default FamilyHomeScreen;
