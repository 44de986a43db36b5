import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks for confirmation before a screen is left while `isDirty`, by button, gesture or Android's
 * back key. Spread `sheetProps` on a ConfirmSheet, and call `allowLeaving` after a save.
 */
export const useUnsavedChanges = (isDirty) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  const allowLeaving = () => {
    isLeavingAllowedRef.current = true;
  };

  const discardChanges = () => {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  };

  const sheetProps = {
    visible: pendingAction !== null,
    icon: 'create',
    title: t('common.unsavedChanges.title'),
    message: t('common.unsavedChanges.message'),
    confirmLabel: t('common.unsavedChanges.discard'),
    cancelLabel: t('common.unsavedChanges.keepEditing'),
    destructive: true,
    onConfirm: discardChanges,
    onClose: () => setPendingAction(null),
  };
  return { sheetProps, allowLeaving };
};
