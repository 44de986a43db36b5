import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { normalizePhoneNumber } from '../../utils/phone-number';
import FormInput from '../ui/form-input';
import Icon from '../ui/icon';
import Text from '../ui/text';

const isValidPhone = (text) => normalizePhoneNumber(text) !== null;

// Autofill and contacts supply the international form, whose prefix is already beside the field.
const removeCountryPrefix = (text) => text.replace(/^\+251\s*/, '');

const PhoneField = ({ control, name, onSubmit }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useWatch({ control, name });

  return (
    <View style={styles.field}>
      <Text variant="label">{t('auth.signIn.phoneLabel')}</Text>
      <View style={styles.row}>
        <View style={[styles.prefix, { backgroundColor: colors.fill }]}>
          <Text variant="heading">+251</Text>
        </View>
        <FormInput
          control={control}
          name={name}
          rules={{ validate: (value) => isValidPhone(value) || t('errors.invalid_phone_number') }}
          formatValue={removeCountryPrefix}
          aria-label={t('auth.signIn.phoneLabel')}
          placeholder="911 23 45 67"
          inputMode="tel"
          autoComplete="tel"
          autoFocus
          suffix={isValidPhone(text) && <Icon name="checkmark-circle" color="primary" />}
          onSubmitEditing={onSubmit}
          style={styles.number}
          inputStyle={styles.digits}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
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
