import { useTranslation } from 'react-i18next';

import { useConnectionAction } from '../../hooks/use-connections';
import { useIsOnline } from '../../hooks/use-is-online';
import Banner from '../ui/banner';
import ConfirmSheet from '../ui/confirm-sheet';

/** Asks for confirmation and then posts `action`. Other props go to ConfirmSheet. */
const ActionSheet = ({ connectionId, action, onSuccess, onClose, children, ...sheetProps }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useConnectionAction(connectionId, action, {
    onSuccess: () => {
      onClose();
      onSuccess?.();
    },
  });

  const cancelAction = () => {
    mutation.reset();
    onClose();
  };

  return (
    <ConfirmSheet
      pending={mutation.isPending}
      disabled={!isOnline}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={cancelAction}
      {...sheetProps}
    >
      {children}
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline" message={t('connections.needsInternet')} />
      )}
    </ConfirmSheet>
  );
};

export default ActionSheet;
