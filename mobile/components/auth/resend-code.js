import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ResendButton from './resend-button';
import { useRequestCode } from '../../hooks/use-auth';
import { showToast } from '../../stores/toast-store';
import ErrorNotice from '../system/error-notice';

const MAX_RESEND_DELAY_MS = 60_000;

// `resendAt` is on the server's clock, so on a phone whose clock is behind it can be hours away.
const clampResendAt = (resendAt) =>
  new Date(Math.min(Date.parse(resendAt), Date.now() + MAX_RESEND_DELAY_MS)).toISOString();

const ResendCode = ({ phone, initialResendAt, onResent }) => {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [resendAt, setResendAt] = useState(() => clampResendAt(initialResendAt));

  const handleResent = (response) => {
    setResendAt(clampResendAt(response.resendAt));
    showToast(t('auth.code.resent'));
    onResent();
  };

  return (
    <>
      <ResendButton
        resendAt={resendAt}
        loading={requestCode.isPending}
        onPress={() => requestCode.mutate(phone, { onSuccess: handleResent })}
      />
      <ErrorNotice error={requestCode.error} />
    </>
  );
};

export default ResendCode;
