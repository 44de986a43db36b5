import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform/platform-context';
import { showErrorToast } from '../stores/toast-store';

/** Returns a function that opens the dialler with `number`, or says that the device has none. */
export const useDialNumber = (number, showError = showErrorToast) => {
  const { t } = useTranslation();
  const { system } = usePlatform();

  return async () => {
    if (!(await system.dialNumber(number))) showError(t('chat.phone.cannotCall'));
  };
};
