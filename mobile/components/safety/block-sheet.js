import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../hooks/use-blocks';
import { showToast } from '../../stores/toast-store';
import { formatUserName } from '../../utils/user-name';
import ConfirmSheet from '../ui/confirm-sheet';

const BlockSheet = ({ user, visible, onClose, onBlocked }) => {
  const { t } = useTranslation();
  const name = formatUserName(user, t);

  const blockUser = useBlockUser({
    onSuccess: () => {
      onClose();
      showToast(t('safety.block.done', { name }));
      onBlocked?.();
    },
  });

  const cancelBlock = () => {
    blockUser.reset();
    onClose();
  };

  return (
    <ConfirmSheet
      visible={visible}
      onClose={cancelBlock}
      icon="ban"
      destructive
      title={t('safety.block.title', { name })}
      message={t('safety.block.message')}
      confirmLabel={t('safety.block.confirm')}
      onConfirm={() => blockUser.mutate(user.id)}
      pending={blockUser.isPending}
      requiresNetwork
      error={blockUser.error}
    />
  );
};

export default BlockSheet;
