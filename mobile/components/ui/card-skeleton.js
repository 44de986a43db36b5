import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from './card';
import Divider from './divider';
import Skeleton from './skeleton';
import { RADII, SPACING } from '../../constants/theme';

const CARD_COUNT = 3;

const CardSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={56} height={56} radius={RADII.full} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={18} />
              <Skeleton width="80%" />
            </View>
          </View>
          <View style={styles.row}>
            <Skeleton width={92} height={28} radius={RADII.full} />
            <Skeleton width={108} height={28} radius={RADII.full} />
          </View>
          <Divider />
          <Skeleton width="50%" height={18} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});

export default CardSkeleton;
