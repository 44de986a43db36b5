import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useDialNumber } from '../../hooks/use-dial-number';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { showToast } from '../../stores/toast-store';
import { playSuccessHaptic } from '../../utils/haptics';
import { formatPhoneNumber } from '../../utils/phone-number';
import Button from '../ui/button';
import Card from '../ui/card';
import IconButton from '../ui/icon-button';
import PopIn from '../ui/pop-in';
import Text from '../ui/text';

/** `isNew` is true when the second share happened while this chat was open. */
const RevealedPhone = ({ phone, compact, isNew }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system } = usePlatform();
  const dialNumber = useDialNumber(phone);
  const Container = isNew ? PopIn : View;

  useEffect(() => {
    if (isNew) playSuccessHaptic();
  }, [isNew]);

  const copyNumber = async () => {
    await system.copyText(phone);
    showToast(t('chat.phone.copied'));
  };

  const callProps = { icon: 'call', label: t('chat.phone.call'), onPress: dialNumber };

  return (
    <Container>
      <Card tone="primary" style={[styles.card, compact && styles.compactCard]}>
        <View aria-live="polite" style={styles.labels}>
          {!compact && (
            <Text variant="caption" weight="semibold" color="primaryText">
              {t('chat.phone.revealed.title')}
            </Text>
          )}
          <Text variant="subtitle" weight="bold">
            {formatPhoneNumber(phone)}
          </Text>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="copy-outline"
            variant="filled"
            label={t('chat.phone.copy')}
            onPress={copyNumber}
            style={[styles.squareButton, { backgroundColor: colors.surfaceRaised }]}
          />
          {compact ? (
            <IconButton variant="primary" style={styles.squareButton} {...callProps} />
          ) : (
            <Button compact {...callProps} />
          )}
        </View>
      </Card>
    </Container>
  );
};

const styles = StyleSheet.create({
  // With large text the buttons wrap, so that the number is never truncated.
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  compactCard: { padding: SPACING.sm },
  labels: { flexGrow: 1, flexShrink: 1 },
  actions: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  squareButton: { borderRadius: RADII.md },
});

export default RevealedPhone;
