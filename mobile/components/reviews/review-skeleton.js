import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import Card from '../ui/card';
import Skeleton from '../ui/skeleton';

const ReviewSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.cards}>
      <Card style={styles.rating}>
        <Skeleton width={72} height={72} radius={RADII.full} />
        <Skeleton width="45%" height={20} />
        <Skeleton width="55%" />
        <Skeleton width="80%" height={40} radius={RADII.md} />
      </Card>
      <Card>
        <Skeleton width="30%" height={18} />
        <Skeleton width="100%" height={116} radius={RADII.md} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  rating: { alignItems: 'center', paddingVertical: SPACING.xl },
});

export default ReviewSkeleton;
