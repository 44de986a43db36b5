import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/platform-context';

/** Shows the system's biometric or passcode prompt; see platform/biometrics.js for the results. */
export const useAuthenticate = (onResult) => {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();

  return useMutation({
    mutationFn: () =>
      biometrics.authenticate({
        promptMessage: t('settings.appLock.prompt'),
        cancelLabel: t('ui.cancel'),
      }),
    onSuccess: (result) => onResult(result),
    onError: () => onResult('failed'),
  });
};
