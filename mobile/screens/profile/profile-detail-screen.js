import { useState } from 'react';

import ConnectButton from '../../components/connections/connect-button';
import ProfileActions from '../../components/profile/detail/profile-actions';
import ProfileContent from '../../components/profile/detail/profile-content';
import ProfileSkeleton from '../../components/profile/detail/profile-skeleton';
import Header from '../../components/ui/header';
import QueryRefreshControl from '../../components/ui/query-refresh-control';
import QueryState, { isUnavailable } from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import Text from '../../components/ui/text';
import { useMe } from '../../hooks/use-me';
import { useUserProfile } from '../../hooks/use-user-profile';

// At this scroll offset the name has moved under the header, which then shows it.
const NAME_OFFSET = 140;

const ProfileDetailScreen = ({ navigation, route }) => {
  const { userId, postId } = route.params;
  const { data: me } = useMe();
  const query = useUserProfile(userId, postId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const profile = isUnavailable(query) ? undefined : query.data;
  const isOwnProfile = userId === me.id;

  const header = (
    <Header
      color="onCover"
      background="cover"
      onBack={navigation.goBack}
      right={profile && !isOwnProfile && <ProfileActions profile={profile} />}
    >
      {isNameHidden && (
        <Text variant="heading" color="onCover" numberOfLines={1}>
          {profile?.displayName}
        </Text>
      )}
    </Header>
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
    <Screen
      scrollable
      topColor="cover"
      header={header}
      footer={footer}
      refreshControl={<QueryRefreshControl query={query} />}
      onScroll={({ nativeEvent }) => setIsNameHidden(nativeEvent.contentOffset.y > NAME_OFFSET)}
    >
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {() => <ProfileContent profile={profile} postId={postId} isOwnProfile={isOwnProfile} />}
      </QueryState>
    </Screen>
  );
};

export default ProfileDetailScreen;
