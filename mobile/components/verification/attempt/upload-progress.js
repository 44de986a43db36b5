import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/use-theme';
import Card from '../../ui/card';
import ProgressBar from '../../ui/progress-bar';
import Text from '../../ui/text';

const UploadProgress = ({ progress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label =
    progress < 1 ? t('verification.submit.uploading') : t('verification.submit.awaitingIssuer');

  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <View aria-live="polite" style={styles.labels}>
          <Text weight="semibold">{label}</Text>
          <Text variant="secondary">{t('verification.submit.keepOpen')}</Text>
        </View>
        <Text variant="heading" color="primaryText">
          {`${Math.round(progress * 100)}%`}
        </Text>
      </View>
      <ProgressBar progress={progress} label={label} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});

export default UploadProgress;
