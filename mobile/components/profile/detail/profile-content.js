import { useTranslation } from 'react-i18next';

import HelperDetails from './helper-details';
import OpenPosts from './open-posts';
import ProfileIdentity from './profile-identity';
import ProfileStatistics from './profile-statistics';
import { useFormatters } from '../../../hooks/use-formatters';
import { useMe } from '../../../hooks/use-me';
import { usePost } from '../../../hooks/use-posts';
import MatchBreakdown from '../../matching/match-breakdown';
import RecentReviews from '../../reviews/recent-reviews';
import Banner from '../../ui/banner';
import Text from '../../ui/text';

const PostMatch = ({ match, postId }) => {
  const { data: me } = useMe();
  const { data: post } = usePost(postId);

  return <MatchBreakdown match={match} post={post} viewerRole={me.role} />;
};

const ProfileContent = ({ profile, postId, isOwnProfile }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isHelper = profile.role === 'helper';

  return (
    <>
      <ProfileIdentity profile={profile} showsDistance={!isOwnProfile} />
      {isOwnProfile && <Banner icon="eye" message={t('profile.detail.ownProfile')} />}
      {isHelper && !profile.isAvailable && (
        <Banner tone="warning" icon="pause-circle" message={t('profile.detail.unavailable')} />
      )}
      <ProfileStatistics profile={profile} />
      {profile.match && <PostMatch match={profile.match} postId={postId} />}
      {isHelper ? (
        <HelperDetails profile={profile} />
      ) : (
        <OpenPosts posts={profile.openPosts} isOwnProfile={isOwnProfile} />
      )}
      <RecentReviews userId={profile.id} ratingCount={profile.ratingCount} />
      <Text variant="caption" align="center">
        {t('profile.detail.memberSince', { date: formatDate(profile.memberSince) })}
      </Text>
    </>
  );
};

export default ProfileContent;
