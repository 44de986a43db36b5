import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostAction } from '../../hooks/use-posts';
import { showToast } from '../../stores/toast-store';
import { formatPostTitle } from '../../utils/post-title';
import ConfirmSheet from '../ui/confirm-sheet';
import IconButton from '../ui/icon-button';
import MenuSheet from '../ui/menu-sheet';

const ACTIONS_BY_STATE = {
  open: ['pause', 'close', 'delete'],
  paused: ['reopen', 'close', 'delete'],
  closed: ['delete'],
};

const ACTION_APPEARANCES = {
  pause: { icon: 'pause', destructive: false },
  reopen: { icon: 'play', destructive: false },
  close: { icon: 'lock-closed', destructive: true },
  delete: { icon: 'trash', destructive: true },
};

/** `onDone` receives the completed action. */
const PostMenu = ({ post, onDone }) => {
  const { t } = useTranslation();
  const mutation = usePostAction(post.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const [selectedAction, setSelectedAction] = useState('pause');
  const title = formatPostTitle(post, t);

  const openConfirmation = (action) => {
    mutation.reset();
    setSelectedAction(action);
    setIsConfirmationOpen(true);
  };

  const finishAction = () => {
    setIsConfirmationOpen(false);
    showToast(t(`posts.actions.${selectedAction}.done`));
    onDone?.(selectedAction);
  };

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('posts.menu.open', { title })}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        visible={isMenuOpen}
        title={title}
        items={ACTIONS_BY_STATE[post.state].map((action) => ({
          label: t(`posts.actions.${action}.label`),
          onPress: () => openConfirmation(action),
          ...ACTION_APPEARANCES[action],
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmSheet
        visible={isConfirmationOpen}
        title={t(`posts.actions.${selectedAction}.title`)}
        message={t(`posts.actions.${selectedAction}.message`)}
        confirmLabel={t(`posts.actions.${selectedAction}.label`)}
        {...ACTION_APPEARANCES[selectedAction]}
        pending={mutation.isPending}
        error={mutation.error}
        requiresNetwork
        onConfirm={() => mutation.mutate(selectedAction, { onSuccess: finishAction })}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
};

export default PostMenu;
