import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldPair from './field-pair';
import { SPACING } from '../../constants/theme';
import { buildAmountRangeRules } from '../../utils/amount-rules';
import { formatNumber, parseWholeNumber } from '../../utils/number';
import FieldMessage from '../ui/field-message';
import Input from '../ui/input';

const AmountInput = ({ label, controller: { field, fieldState } }) => {
  const { t } = useTranslation();
  const { value, onChange, onBlur } = field;

  const groupDigits = () => {
    const amount = parseWholeNumber(value);
    if (amount !== null) onChange(formatNumber(amount));
    onBlur();
  };

  return (
    <Input
      label={label}
      value={value}
      suffix={t('profile.amount.unit')}
      inputMode="numeric"
      invalid={fieldState.invalid}
      onChangeText={onChange}
      onBlur={groupDigits}
    />
  );
};

/** The fields hold text as typed; `parseWholeNumber` converts a valid value. */
const AmountRangeField = ({ control, minName, maxName }) => {
  const { t } = useTranslation();
  const { minRules, maxRules } = buildAmountRangeRules(t, { minName, maxName });
  const minController = useController({ control, name: minName, rules: minRules });
  const maxController = useController({ control, name: maxName, rules: maxRules });
  const error = minController.fieldState.error ?? maxController.fieldState.error;

  return (
    <View style={styles.field}>
      <FieldPair>
        <AmountInput label={t('profile.amount.min')} controller={minController} />
        <AmountInput label={t('profile.amount.max')} controller={maxController} />
      </FieldPair>
      <FieldMessage error={error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});

export default AmountRangeField;
