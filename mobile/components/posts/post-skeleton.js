import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PostCover, { COVER_PICTURE_SIZE } from './post-cover';
import { RADII, SPACING } from '../../constants/theme';
import SectionSkeleton from '../profile/detail/section-skeleton';
import Skeleton from '../ui/skeleton';

const PostSkeleton = () => {
  const { t } = useTranslation();

  const picture = (
    <Skeleton
      width={COVER_PICTURE_SIZE}
      height={COVER_PICTURE_SIZE}
      radius={RADII.md}
      style={styles.onCover}
    />
  );

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.container}>
      <PostCover picture={picture}>
        <Skeleton width="80%" height={24} style={styles.onCover} />
        <Skeleton width="60%" height={18} style={styles.onCover} />
      </PostCover>
      <SectionSkeleton />
      <SectionSkeleton />
      <SectionSkeleton />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  onCover: { backgroundColor: 'rgba(255, 255, 255, 0.2)' },
});

export default PostSkeleton;
