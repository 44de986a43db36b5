import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import Skeleton from '../ui/skeleton';

const ChatSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.container}>
      <Skeleton width="68%" height={64} radius={RADII.lg} />
      <Skeleton width="52%" height={42} radius={RADII.lg} style={styles.own} />
      <Skeleton width="44%" height={42} radius={RADII.lg} />
      <Skeleton width="72%" height={64} radius={RADII.lg} style={styles.own} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm, justifyContent: 'flex-end' },
  own: { alignSelf: 'flex-end' },
});

export default ChatSkeleton;
