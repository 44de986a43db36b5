import ConnectButton from '../../components/connections/connect-button';
import CoverScreen from '../../components/profile/detail/cover-screen';
import ProfileActions from '../../components/profile/detail/profile-actions';
import ProfileContent from '../../components/profile/detail/profile-content';
import ProfileSkeleton from '../../components/profile/detail/profile-skeleton';
import { isUnavailable } from '../../components/ui/query-state';
import { useMe } from '../../hooks/use-me';
import { useUserProfile } from '../../hooks/use-user-profile';

const NAME_OFFSET = 140;

const ProfileDetailScreen = ({ route }) => {
  const { userId, postId } = route.params;
  const { data: me } = useMe();
  const query = useUserProfile(userId, postId);
  const profile = isUnavailable(query) ? undefined : query.data;
  const isOwnProfile = userId === me.id;

  const actions = profile && !isOwnProfile && (
    <ProfileActions user={profile} connectStatus={profile.connectStatus} />
  );

  // A null match means that the post is gone, and the server refuses a request that names it.
  const footer = profile && profile.role !== me.role && (
    <ConnectButton
      recipient={profile}
      jobPostId={profile.match ? postId : undefined}
      connectStatus={profile.connectStatus}
    />
  );

  return (
    <CoverScreen
      query={query}
      title={profile?.displayName}
      titleOffset={NAME_OFFSET}
      actions={actions}
      footer={footer}
      skeleton={<ProfileSkeleton />}
    >
      {() => <ProfileContent profile={profile} postId={postId} isOwnProfile={isOwnProfile} />}
    </CoverScreen>
  );
};

export default ProfileDetailScreen;
