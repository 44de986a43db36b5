import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import IconButton from '../ui/icon-button';
import Text from '../ui/text';

const StepperField = ({ control, name, label, min, max }) => {
  const { t } = useTranslation();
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
      <View style={styles.stepper}>
        <IconButton
          variant="filled"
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
          variant="filled"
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
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  stepper: { alignItems: 'center', flexDirection: 'row', flexGrow: 1 },
  value: { flexGrow: 1, minWidth: SIZES.touchTarget - SPACING.sm },
});

export default StepperField;
