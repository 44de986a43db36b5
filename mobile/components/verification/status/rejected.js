import { useTranslation } from 'react-i18next';

import LeaveButton from './leave-button';
import RejectionAdvice from './rejection-advice';
import StatusScreen from './status-screen';
import { REJECTIONS } from '../../../constants/verification';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { getRejectionReason } from '../../../utils/verification-status';
import Button from '../../ui/button';
import EmptyState from '../../ui/empty-state';
import Text from '../../ui/text';
import OutageNotice from '../outage-notice';

const Rejected = ({ status, onStartAttempt }) => {
  const { t } = useTranslation();
  // The advice needs the room, and the header's close button has the same effect.
  const isShortWindow = useIsShortWindow();
  const reason = getRejectionReason(status);

  return (
    <StatusScreen
      footer={
        <>
          <Text variant="secondary" align="center">
            {t('verification.remainingAttempts', { count: status.remainingAttempts })}
          </Text>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onStartAttempt} />
          {!isShortWindow && <LeaveButton />}
        </>
      }
    >
      <OutageNotice isIssuerAvailable={status.isIssuerAvailable} />
      <EmptyState
        large
        illustration={REJECTIONS[reason].illustration}
        title={t(`verification.reasons.${reason}.title`)}
        message={t(`verification.reasons.${reason}.message`)}
      >
        <RejectionAdvice reason={reason} />
      </EmptyState>
    </StatusScreen>
  );
};

export default Rejected;
