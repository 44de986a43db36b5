import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FinalActionSheet from './final-action-sheet';
import { useConnectionAction } from '../../hooks/use-connections';
import { useIsOnline } from '../../hooks/use-is-online';
import { showErrorToast } from '../../stores/toast-store';
import { getErrorMessage } from '../../utils/error-message';
import { playSuccessHaptic } from '../../utils/haptics';
import Button from '../ui/button';
import ButtonRow from '../ui/button-row';
import IconLabel from '../ui/icon-label';

/** Withdraw for the requester of `connection`; Decline and Accept for its recipient. */
const RequestActions = ({ connection, name, onAccepted }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const finalAction = connection.isRequester ? 'withdraw' : 'decline';
  const acceptance = useConnectionAction(connection.id, 'accept', {
    onSuccess: () => {
      playSuccessHaptic();
      onAccepted?.();
    },
    onError: (error) => showErrorToast(getErrorMessage(error, t)),
  });

  const finalActionButton = (
    <Button
      label={t(`connections.request.${finalAction}`)}
      variant="secondary"
      compact
      disabled={!isOnline || acceptance.isPending}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  return (
    <>
      {connection.isRequester ? (
        finalActionButton
      ) : (
        <ButtonRow>
          {finalActionButton}
          <Button
            label={t('connections.request.accept')}
            compact
            disabled={!isOnline}
            loading={acceptance.isPending}
            onPress={() => acceptance.mutate()}
          />
        </ButtonRow>
      )}
      {!isOnline && (
        <IconLabel
          icon="cloud-offline-outline"
          label={t('ui.needsInternet')}
          style={styles.reason}
        />
      )}
      <FinalActionSheet
        connectionId={connection.id}
        action={finalAction}
        name={name}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  reason: { alignSelf: 'center' },
});

export default RequestActions;
