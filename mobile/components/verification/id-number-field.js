import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IdNumberSheet from './id-number-sheet';
import { FONT_FAMILIES } from '../../constants/fonts';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { formatIdNumber, isAliasNumber, isValidIdNumber } from '../../utils/id-number';
import FieldMessage from '../ui/field-message';
import FontScaleLimit from '../ui/font-scale-limit';
import Icon from '../ui/icon';
import Input from '../ui/input';
import TextLink from '../ui/text-link';
import WrappingRow from '../ui/wrapping-row';

/** Binds the form field `idNumber`, whose value is grouped with spaces. */
const IdNumberField = ({ control }) => {
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'idNumber',
    rules: { validate: (text) => isValidIdNumber(text) || t('errors.invalid_id_number') },
  });
  const error = isAliasNumber(value) ? t('verification.idNumber.alias') : fieldState.error?.message;
  const isComplete = isValidIdNumber(value) && !error;

  return (
    <View style={styles.field}>
      <FontScaleLimit>
        <Input
          ref={ref}
          label={t('verification.idNumber.label')}
          value={value}
          invalid={Boolean(error)}
          onChangeText={(text) => onChange(formatIdNumber(text))}
          onBlur={onBlur}
          placeholder="0000 0000 0000"
          inputMode="numeric"
          autoComplete="off"
          suffix={isComplete && <Icon name="checkmark-circle" size={22} color="primary" />}
          inputStyle={styles.digits}
        />
      </FontScaleLimit>
      <WrappingRow>
        <FieldMessage error={error} hint={t('verification.idNumber.hint')} />
        <TextLink
          variant="secondary"
          label={t('verification.idNumber.help.title')}
          onPress={() => setIsHelpVisible(true)}
        />
      </WrappingRow>
      <IdNumberSheet visible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  digits: {
    fontFamily: FONT_FAMILIES.latin.medium,
    fontSize: TYPOGRAPHY.heading.fontSize,
    letterSpacing: 1.2,
  },
});

export default IdNumberField;
