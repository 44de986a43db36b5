import { useConnectionAction } from '../../hooks/use-connections';
import ConfirmSheet from '../ui/confirm-sheet';

/** Asks for confirmation and then posts `action`. Other props go to ConfirmSheet. */
const ActionSheet = ({ connectionId, action, onSuccess, onClose, ...sheetProps }) => {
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
      requiresNetwork
      pending={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={cancelAction}
      {...sheetProps}
    />
  );
};

export default ActionSheet;
