import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LeaveButton from './leave-button';
import StatusScreen from './status-screen';
import { playSuccessHaptic } from '../../../utils/haptics';
import ExplainedVerifiedBadge from '../../profile/explained-verified-badge';
import Card from '../../ui/card';
import EmptyState from '../../ui/empty-state';
import ListRow from '../../ui/list-row';
import PopIn from '../../ui/pop-in';

const BENEFIT_ICONS = { badge: 'shield-checkmark', connect: 'person-add', photos: 'images' };

const Verified = () => {
  const { t } = useTranslation();

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <StatusScreen footer={<LeaveButton variant="primary" label={t('common.continue')} />}>
      <View style={styles.content}>
        <PopIn>
          <EmptyState
            large
            illustration="verified"
            title={t('verification.verified.title')}
            message={t('verification.verified.message')}
          >
            <View style={styles.badge}>
              <ExplainedVerifiedBadge />
            </View>
          </EmptyState>
        </PopIn>
        <Card list>
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <ListRow
              key={benefit}
              icon={icon}
              tone="primary"
              title={t(`verification.verified.benefits.${benefit}`)}
            />
          ))}
        </Card>
      </View>
    </StatusScreen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  badge: { alignItems: 'center' },
});

export default Verified;
