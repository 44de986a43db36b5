import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../hooks/use-blocks';
import { useIsOnline } from '../../hooks/use-is-online';
import { showToast } from '../../stores/toast-store';
import { formatUserName } from '../../utils/user-name';
import Banner from '../ui/banner';
import ConfirmSheet from '../ui/confirm-sheet';

const BlockSheet = ({ user, visible, onClose, onBlocked }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
      disabled={!isOnline}
      error={blockUser.error}
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-offline" message={t('safety.offline')} />}
    </ConfirmSheet>
  );
};

export default BlockSheet;
