import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StepHeader from './step-header';
import { SPACING } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { addToDate, getAge, getToday } from '../../../utils/calendar';
import DateField from '../../date/date-field';
import Banner from '../../ui/banner';
import Button from '../../ui/button';
import Screen from '../../ui/screen';
import CardPanel from '../card-panel';
import IdNumberField from '../id-number-field';

const MINIMUM_AGE = 18;
// The list reaches below the minimum age, so that a minor is refused instead of led to a false year.
const LISTED_AGES = { min: 12, max: 100 };

const BirthDateField = ({ control }) => {
  const { t } = useTranslation();
  const getAgeError = (dob) =>
    getAge(dob) < MINIMUM_AGE ? t('errors.below_minimum_age') : undefined;
  const { field, fieldState } = useController({
    control,
    name: 'dob',
    rules: { required: t('verification.identity.dobRequired'), validate: getAgeError },
  });

  return (
    <DateField
      label={t('verification.identity.dob')}
      value={field.value}
      onChange={field.onChange}
      minDate={addToDate(getToday(), { years: -LISTED_AGES.max })}
      maxDate={addToDate(getToday(), { years: -LISTED_AGES.min })}
      showsAge
      error={field.value ? getAgeError(field.value) : fieldState.error?.message}
    />
  );
};

const IdentityStep = ({ control, onContinue, onBack }) => {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      scrollable
      background="surface"
      header={<StepHeader step={1} title={t('verification.identity.title')} onBack={onBack} />}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
      contentStyle={styles.content}
    >
      {!isShortWindow && <CardPanel side="back" cardWidth={184} />}
      <IdNumberField control={control} />
      <BirthDateField control={control} />
      <Banner icon="lock-closed" message={t('verification.privacy')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});

export default IdentityStep;
