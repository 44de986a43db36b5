import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProfileCover, { COVER_AVATAR_SIZE } from './profile-cover';
import SectionSkeleton from './section-skeleton';
import { RADII, SPACING } from '../../../constants/theme';
import Card from '../../ui/card';
import Skeleton from '../../ui/skeleton';

const ProfileSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.container}>
      <ProfileCover>
        <Skeleton width={COVER_AVATAR_SIZE} height={COVER_AVATAR_SIZE} radius={RADII.full} />
      </ProfileCover>
      <View style={styles.labels}>
        <Skeleton width={160} height={26} />
        <Skeleton width={210} height={20} />
      </View>
      <Card style={styles.statistics}>
        <Skeleton width="26%" height={32} />
        <Skeleton width="26%" height={32} />
        <Skeleton width="26%" height={32} />
      </Card>
      <SectionSkeleton />
      <SectionSkeleton />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  labels: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  statistics: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default ProfileSkeleton;
