import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LeaveButton from './leave-button';
import StatusScreen from './status-screen';
import { RADII, SPACING } from '../../../constants/theme';
import QueryState from '../../ui/query-state';
import Skeleton from '../../ui/skeleton';

const StatusLoading = ({ query }) => {
  const { t } = useTranslation();

  const skeleton = (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeleton}>
      <Skeleton width={150} height={150} radius={RADII.full} />
      <Skeleton width="70%" height={26} />
      <Skeleton width="85%" />
      <Skeleton height={200} radius={RADII.lg} />
    </View>
  );

  return (
    <StatusScreen footer={<LeaveButton />}>
      <QueryState query={query} skeleton={skeleton} />
    </StatusScreen>
  );
};

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
});

export default StatusLoading;
