import { StyleSheet } from 'react-native';

import ProfileCover, { COVER_AVATAR_SIZE } from './profile-cover';
import { RADII, SPACING } from '../../../constants/theme';
import CardSkeleton from '../../ui/card-skeleton';
import Skeleton from '../../ui/skeleton';

const ProfileSkeleton = () => (
  <>
    <ProfileCover>
      <Skeleton width={COVER_AVATAR_SIZE} height={COVER_AVATAR_SIZE} radius={RADII.full} />
    </ProfileCover>
    <Skeleton width={160} height={26} style={styles.name} />
    <Skeleton width={210} height={20} style={styles.area} />
    <Skeleton height={66} radius={RADII.lg} />
    <CardSkeleton count={2} />
  </>
);

const styles = StyleSheet.create({
  name: { alignSelf: 'center', marginTop: SPACING.xs },
  area: { alignSelf: 'center', marginBottom: SPACING.xs },
});

export default ProfileSkeleton;
