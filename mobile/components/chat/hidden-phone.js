import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Button from '../ui/button';
import Card from '../ui/card';
import IconTile from '../ui/icon-tile';
import Text from '../ui/text';

const TILES = {
  unshared: { icon: 'lock-closed', tone: 'neutral' },
  sharedByOther: { icon: 'lock-open', tone: 'primary' },
  sharedByMe: { icon: 'hourglass', tone: 'primary' },
  loading: { icon: 'call', tone: 'primary' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  hiddenAgain: { icon: 'eye-off', tone: 'neutral' },
};

/** Explains a `sharingState` that shows no number. `onShare` is undefined after the user's share. */
const HiddenPhone = ({ sharingState, name, compact, onShare }) => {
  const { t } = useTranslation();
  const shareButton = onShare && (
    <Button
      label={compact ? t('chat.phone.shareShort') : t('chat.phone.share')}
      aria-label={t('chat.phone.share')}
      icon={compact ? undefined : 'call'}
      variant="tint"
      compact
      onPress={onShare}
    />
  );

  return (
    <Card style={compact ? styles.compactCard : styles.card}>
      <View style={styles.row}>
        <IconTile {...TILES[sharingState]} size={compact ? 36 : 44} />
        <View aria-live="polite" style={styles.labels}>
          <Text variant={compact ? 'label' : 'body'} weight="semibold">
            {t(`chat.phone.${sharingState}.title`, { name })}
          </Text>
          {!compact && (
            <Text variant="secondary">{t(`chat.phone.${sharingState}.message`, { name })}</Text>
          )}
        </View>
        {compact && shareButton}
      </View>
      {!compact && shareButton}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  compactCard: { padding: SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  labels: { flex: 1 },
});

export default HiddenPhone;
