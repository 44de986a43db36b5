import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListRow from './list-row';
import Skeleton from './skeleton';
import { RADII, SPACING } from '../../constants/theme';

/** Says in one row why `query` has no data, for a section whose screen has other content. */
const SectionState = ({ query }) => {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <ListRow
        icon="cloud-offline"
        title={t('ui.offline.title')}
        subtitle={t('ui.offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <ListRow
        icon="refresh"
        title={t('ui.error.title')}
        subtitle={t('ui.retry')}
        onPress={() => query.refetch()}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeleton}>
      <Skeleton width={40} height={40} radius={RADII.md} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});

export default SectionState;
