import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import Card from '../ui/card';
import Skeleton from '../ui/skeleton';

const ROW_COUNT = 5;

const ChatListSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={52} height={52} radius={RADII.full} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={18} />
            <Skeleton width="35%" />
            <Skeleton width="85%" />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { alignItems: 'center', flexDirection: 'row', padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});

export default ChatListSkeleton;
