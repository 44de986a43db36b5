import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { normalizePhoneNumber } from '../../utils/phone-number';
import FieldMessage from '../ui/field-message';
import FontScaleLimit from '../ui/font-scale-limit';
import Icon from '../ui/icon';
import Input from '../ui/input';
import Text from '../ui/text';

const isValidPhone = (text) => normalizePhoneNumber(text) !== null;

// Autofill and contacts supply the international form, whose prefix is already beside the field.
const removeCountryPrefix = (text) => text.replace(/^\+251\s*/, '');

const PhoneField = ({ control, name, onSubmit }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({
    control,
    name,
    rules: { validate: (text) => isValidPhone(text) || t('errors.invalid_phone_number') },
  });

  return (
    <View style={styles.field}>
      <Text variant="label">{t('auth.signIn.phoneLabel')}</Text>
      <FontScaleLimit>
        <View style={styles.row}>
          <View style={[styles.prefix, { backgroundColor: colors.fill }]}>
            <Text variant="heading">+251</Text>
          </View>
          <Input
            ref={ref}
            value={value}
            invalid={invalid}
            onChangeText={(text) => onChange(removeCountryPrefix(text))}
            onBlur={onBlur}
            aria-label={t('auth.signIn.phoneLabel')}
            placeholder="911 23 45 67"
            inputMode="tel"
            autoComplete="tel"
            autoFocus
            suffix={isValidPhone(value) && <Icon name="checkmark-circle" color="primary" />}
            onSubmitEditing={onSubmit}
            style={styles.number}
            inputStyle={styles.digits}
          />
        </View>
      </FontScaleLimit>
      <FieldMessage error={error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  prefix: {
    borderRadius: RADII.md,
    justifyContent: 'center',
    minHeight: SIZES.control,
    padding: SPACING.md,
  },
  number: { flex: 1 },
  digits: { fontSize: TYPOGRAPHY.heading.fontSize, letterSpacing: 0.5 },
});

export default PhoneField;
