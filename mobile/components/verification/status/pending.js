import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import LeaveButton from './leave-button';
import StatusScreen from './status-screen';
import { useCountdown } from '../../../hooks/use-countdown';
import { useTheme } from '../../../hooks/use-theme';
import { getSlowCheckTime } from '../../../utils/verification-status';
import Card from '../../ui/card';
import EmptyState from '../../ui/empty-state';
import ListRow from '../../ui/list-row';

const ILLUSTRATIONS = {
  checking: 'verificationPending',
  slow: 'verificationSlow',
  moderator: 'verificationReview',
};

const Pending = ({ status }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const automaticPhase = useCountdown(getSlowCheckTime(status)) > 0 ? 'checking' : 'slow';
  const phase = status.isAwaitingModerator ? 'moderator' : automaticPhase;

  return (
    <StatusScreen
      footer={<LeaveButton variant="primary" label={t('verification.pending.leave')} />}
    >
      <EmptyState
        large
        illustration={ILLUSTRATIONS[phase]}
        title={t(`verification.pending.phases.${phase}.title`)}
        message={t(`verification.pending.phases.${phase}.message`)}
      >
        <Card list>
          <ListRow icon="checkmark" tone="primary" title={t('verification.pending.received')} />
          <ListRow
            icon={status.isAwaitingModerator ? 'person' : 'scan'}
            tone="warning"
            title={t('verification.pending.comparing')}
            trailing={<ActivityIndicator aria-hidden color={colors.amber} />}
          />
          <ListRow icon="notifications" title={t('verification.pending.result')} />
        </Card>
      </EmptyState>
    </StatusScreen>
  );
};

export default Pending;
