import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import Text from './text';
import { SPACING } from '../../constants/theme';

const OfflineBar = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline" size={16} color="onInverse" />
      <Text variant="caption" weight="medium" color="onInverse" style={styles.label}>
        {t('ui.offlineBar')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});

export default OfflineBar;
