import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** `step` counts from 1. */
const StepIndicator = ({ step, stepCount }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('ui.stepCount', { step, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: index < step ? colors.primary : colors.border }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
  bar: { borderRadius: RADII.full, flex: 1, height: 5 },
});

export default StepIndicator;
