import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from './banner';
import Button from './button';
import IconTile from './icon-tile';
import Sheet from './sheet';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useIsOnline } from '../../hooks/use-is-online';
import { getErrorMessage } from '../../utils/error-message';

/** `message` states the consequence of confirming. The sheet cannot be closed while `pending`. */
const ConfirmSheet = ({
  visible,
  onClose,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  pending = false,
  requiresNetwork = false,
  error,
  children,
}) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const isNetworkMissing = !useIsOnline() && requiresNetwork;

  const closeUnlessPending = () => {
    if (!pending) onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={closeUnlessPending}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={pending}
            disabled={isNetworkMissing}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('ui.cancel')}
            variant="secondary"
            disabled={pending}
            onPress={closeUnlessPending}
          />
        </>
      }
    >
      <View style={styles.summary}>
        {icon && !isNarrowWindow && (
          <IconTile icon={icon} tone={destructive ? 'danger' : 'primary'} size={56} />
        )}
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
      {isNetworkMissing && (
        <Banner tone="warning" icon="cloud-offline" message={t('ui.needsInternet')} />
      )}
      {error && !isNetworkMissing && <Banner tone="danger" message={getErrorMessage(error, t)} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});

export default ConfirmSheet;
