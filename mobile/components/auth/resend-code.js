import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useRequestCode } from '../../hooks/use-auth';
import { useCountdown } from '../../hooks/use-countdown';
import { showToast } from '../../stores/toast-store';
import ErrorNotice from '../system/error-notice';
import Button from '../ui/button';
import IconLabel from '../ui/icon-label';

const MAX_RESEND_DELAY_MS = 60_000;

// `resendAt` is on the server's clock, so on a phone whose clock is behind it can be hours away.
const clampResendAt = (resendAt) =>
  new Date(Math.min(Date.parse(resendAt), Date.now() + MAX_RESEND_DELAY_MS)).toISOString();

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const ResendCode = ({ phone, initialResendAt, onResent }) => {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [resendAt, setResendAt] = useState(() => clampResendAt(initialResendAt));
  const remainingSeconds = useCountdown(resendAt);

  const handleResent = (response) => {
    setResendAt(clampResendAt(response.resendAt));
    showToast(t('auth.code.resent'));
    onResent();
  };

  return (
    <>
      <View style={styles.row}>
        {remainingSeconds > 0 ? (
          <IconLabel
            icon="time-outline"
            label={t('auth.code.resendIn', { countdown: formatCountdown(remainingSeconds) })}
          />
        ) : (
          <Button
            variant="secondary"
            compact
            icon="refresh"
            label={t('auth.code.resend')}
            loading={requestCode.isPending}
            onPress={() => requestCode.mutate(phone, { onSuccess: handleResent })}
          />
        )}
      </View>
      <ErrorNotice error={requestCode.error} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'center', minHeight: SIZES.touchTarget },
});

export default ResendCode;
