import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from './empty-state';
import Skeleton from './skeleton';
import { RADII, SPACING } from '../../constants/theme';

/** Says why `query` has no data, for a section whose screen has other content. */
const SectionState = ({ query }) => {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        compact
        illustration="offline"
        title={t('ui.offline.title')}
        message={t('ui.offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        compact
        illustration="error"
        title={t('ui.error.title')}
        action={{
          label: t('ui.retry'),
          icon: 'refresh',
          variant: 'tint',
          onPress: () => query.refetch(),
        }}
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
