import { useTranslation } from 'react-i18next';

import LeaveButton from './leave-button';
import RejectionAdvice from './rejection-advice';
import StatusScreen from './status-screen';
import { useFormatters } from '../../../hooks/use-formatters';
import { roundUpToMinute } from '../../../utils/calendar';
import { getRejectionReason } from '../../../utils/verification-status';
import Banner from '../../ui/banner';
import EmptyState from '../../ui/empty-state';

const AttemptLimit = ({ status }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const reason = getRejectionReason(status);

  return (
    <StatusScreen
      footer={<LeaveButton variant="primary" label={t('verification.pending.leave')} />}
    >
      <EmptyState
        large
        illustration="attemptLimit"
        title={t('verification.attemptLimit.title')}
        message={t('errors.verification_attempt_limit')}
      >
        <Banner
          tone="warning"
          icon="time"
          title={formatDateTime(roundUpToMinute(status.retryAt))}
          message={t('verification.attemptLimit.nextAttempt')}
        />
        <RejectionAdvice reason={reason} title={t(`verification.reasons.${reason}.title`)} />
      </EmptyState>
    </StatusScreen>
  );
};

export default AttemptLimit;
