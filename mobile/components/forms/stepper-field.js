import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { playSelectionHaptic } from '../../utils/haptics';
import IconButton from '../ui/icon-button';
import Text from '../ui/text';

const StepperField = ({ control, name, label, min, max }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { value, onChange },
  } = useController({ control, name });

  const changeValue = (step) => {
    playSelectionHaptic();
    onChange(value + step);
  };

  return (
    <View style={styles.row}>
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
        <IconButton
          color="primaryText"
          icon="remove"
          label={t('profile.editor.decrease')}
          accessibilityHint={label}
          disabled={value <= min}
          onPress={() => changeValue(-1)}
        />
        <Text
          variant="subtitle"
          align="center"
          aria-label={`${label}: ${value}`}
          aria-live="polite"
          style={styles.value}
        >
          {value}
        </Text>
        <IconButton
          color="primaryText"
          icon="add"
          label={t('profile.editor.increase')}
          accessibilityHint={label}
          disabled={value >= max}
          onPress={() => changeValue(1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
  stepper: { alignItems: 'center', borderRadius: RADII.md, flexDirection: 'row', flexGrow: 1 },
  value: { flexGrow: 1, minWidth: SPACING.xxl },
});

export default StepperField;
