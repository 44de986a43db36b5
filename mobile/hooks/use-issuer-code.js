import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmIssuerCode, useRequestIssuerCode } from './use-verification';
import { showErrorToast, showToast } from '../stores/toast-store';
import { getErrorMessage } from '../utils/error-message';
import { playErrorHaptic } from '../utils/haptics';
import { normalizeIdNumber } from '../utils/id-number';

// Only five codes are sent a day, so the SMS gets time to arrive before another is offered.
const RESEND_DELAY_MS = 60_000;

const getTimestampAfter = (delayMs) => new Date(Date.now() + delayMs).toISOString();

/**
 * Confirms and resends the issuer's code. Both calls need the ID number: without `knownIdNumber`,
 * as after a restart, it comes from the form field `idNumber` of `control`.
 */
export const useIssuerCode = (knownIdNumber) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { idNumber: knownIdNumber ?? '' },
  });
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() =>
    getTimestampAfter(knownIdNumber ? RESEND_DELAY_MS : 0),
  );
  const confirmation = useConfirmIssuerCode();
  const resend = useRequestIssuerCode();

  const changeCode = (nextCode) => {
    setCode(nextCode);
    if (confirmation.isError) confirmation.reset();
  };

  const handleError = (error) => {
    playErrorHaptic();
    const message = getErrorMessage(error, t);
    if (error.code === 'wrong_code') setCode('');
    // The refetched status replaces this view, and a toast outlives it.
    if (error.code === 'submission_expired') showErrorToast(message);
    if (error.code === 'wrong_id_number') {
      setError('idNumber', { message });
      confirmation.reset();
      resend.reset();
    }
  };

  const handleResent = () => {
    setResendAt(getTimestampAfter(RESEND_DELAY_MS));
    changeCode('');
    showToast(t('auth.code.resent'));
  };

  const confirmCode = (completeCode) =>
    handleSubmit(({ idNumber }) =>
      confirmation.mutate(
        { idNumber: normalizeIdNumber(idNumber), code: completeCode },
        { onError: handleError },
      ),
    )();

  const resendCode = handleSubmit(({ idNumber }) =>
    resend.mutate(
      { idNumber: normalizeIdNumber(idNumber) },
      { onSuccess: handleResent, onError: handleError },
    ),
  );

  return { control, code, changeCode, confirmCode, confirmation, resendCode, resend, resendAt };
};
