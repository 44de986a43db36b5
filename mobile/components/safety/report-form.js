import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmergencyCard from './emergency-card';
import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from '../../constants/safety';
import { SPACING } from '../../constants/theme';
import { useCreateReport } from '../../hooks/use-reports';
import FormScreen from '../forms/form-screen';
import FormSection from '../forms/form-section';
import Banner from '../ui/banner';
import FieldMessage from '../ui/field-message';
import FormInput from '../ui/form-input';
import Header from '../ui/header';
import RadioRow from '../ui/radio-row';

const ReasonField = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'reason',
    rules: { required: t('safety.report.reasonRequired') },
  });

  return (
    <View role="radiogroup" aria-label={t('safety.report.reason')}>
      <FieldMessage error={error?.message} />
      {Object.entries(REPORT_REASONS).map(([reason, { icon, tone }]) => (
        <RadioRow
          key={reason}
          icon={icon}
          tone={tone}
          title={t(`safety.reasons.${reason}.title`)}
          subtitle={t(`safety.reasons.${reason}.description`)}
          selected={reason === value}
          onPress={() => onChange(reason)}
          style={styles.reason}
        />
      ))}
    </View>
  );
};

const ReportForm = ({ subject, connectionId, onSent }) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const createReport = useCreateReport();
  const form = useForm({ defaultValues: { reason: null, details: '' }, shouldFocusError: false });

  // Only moderators read the details, so unlike public text they may contain a phone number.
  const validateDetails = (details) =>
    [...details.trim()].length <= MAX_REPORT_DETAILS_LENGTH ||
    t('profile.form.textTooLong', { maxLength: MAX_REPORT_DETAILS_LENGTH });

  const sendReport = ({ reason, details }) =>
    createReport.mutateAsync({
      subjectId: subject.id,
      connectionId,
      reason,
      details: details.trim(),
    });

  return (
    <FormScreen
      form={form}
      header={
        <Header title={t('safety.report.title', { name: subject.displayName })} onClose={goBack} />
      }
      submitLabel={t('safety.report.submit')}
      onSubmit={sendReport}
      onSaved={onSent}
    >
      <Banner icon="lock-closed" message={t('safety.report.confidential')} />
      <FormSection title={t('safety.report.reason')} fieldNames={['reason']}>
        <ReasonField control={form.control} />
      </FormSection>
      <FormSection
        title={t('safety.report.details')}
        accessory={t('profile.editor.optional')}
        fieldNames={['details']}
      >
        <FormInput
          control={form.control}
          name="details"
          rules={{ validate: validateDetails }}
          aria-label={t('safety.report.details')}
          placeholder={t('safety.report.detailsPlaceholder')}
          characterLimit={MAX_REPORT_DETAILS_LENGTH}
          multiline
        />
      </FormSection>
      <EmergencyCard />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  reason: { paddingVertical: SPACING.sm },
});

export default ReportForm;
