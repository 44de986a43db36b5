import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AvailabilitySection from './availability-section';
import LiveInField from './live-in-field';
import AmountRangeField from '../../forms/amount-range-field';
import FormSection from '../../forms/form-section';
import OptionalTextSection from '../../forms/optional-text-section';
import ServicesField from '../../forms/services-field';
import StepperField from '../../forms/stepper-field';
import Card from '../../ui/card';
import SwitchRow from '../../ui/switch-row';

const MAX_EXPERIENCE_YEARS = 50;
const MAX_BIO_LENGTH = 500;

const AvailableSwitch = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value: isAvailable, onChange },
  } = useController({ control, name: 'isAvailable' });

  return (
    <SwitchRow
      title={t('profile.editor.available')}
      subtitle={isAvailable ? t('profile.editor.availableOn') : t('profile.editor.availableOff')}
      value={isAvailable}
      onValueChange={onChange}
    />
  );
};

const HelperSections = ({ control }) => {
  const { t } = useTranslation();

  return (
    <>
      <FormSection title={t('profile.editor.services')} fieldNames={['services']}>
        <ServicesField control={control} />
      </FormSection>
      <AvailabilitySection control={control} />
      <Card title={t('profile.editor.liveIn')}>
        <LiveInField control={control} />
      </Card>
      <FormSection title={t('profile.editor.wage')} fieldNames={['wageMin', 'wageMax']}>
        <AmountRangeField control={control} minName="wageMin" maxName="wageMax" />
      </FormSection>
      <Card>
        <StepperField
          control={control}
          name="experienceYears"
          label={t('profile.editor.experience')}
          min={0}
          max={MAX_EXPERIENCE_YEARS}
        />
      </Card>
      <OptionalTextSection
        control={control}
        name="bio"
        title={t('profile.editor.bio')}
        placeholder={t('profile.editor.bioPlaceholder')}
        maxLength={MAX_BIO_LENGTH}
      />
      <Card list>
        <AvailableSwitch control={control} />
      </Card>
    </>
  );
};

export default HelperSections;
