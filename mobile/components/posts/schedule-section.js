import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countWeeklyHours } from '../../utils/schedule';
import { buildScheduleRules } from '../../utils/schedule-rules';
import ExactHoursEditor from '../forms/exact-hours-editor';
import FormSection from '../forms/form-section';
import FieldMessage from '../ui/field-message';

const ScheduleSection = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value: intervals, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'schedule',
    rules: buildScheduleRules(t, { requiredMessage: t('posts.editor.daysRequired') }),
  });
  const isOvernight = intervals.some(({ start, end }) => end < start);

  return (
    <FormSection
      title={t('posts.editor.schedule')}
      accessory={t('profile.schedule.weeklyHours', { count: countWeeklyHours(intervals) })}
      fieldNames={['schedule']}
    >
      <FieldMessage error={error?.message} hint={isOvernight && t('posts.editor.overnight')} />
      <ExactHoursEditor initialIntervals={intervals} onChange={onChange} />
    </FormSection>
  );
};

export default ScheduleSection;
