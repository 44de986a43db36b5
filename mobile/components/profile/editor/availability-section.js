import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AvailabilityGrid from './availability-grid';
import AvailabilityPresets from './availability-presets';
import { countWeeklyHours } from '../../../utils/schedule';
import { buildScheduleRules } from '../../../utils/schedule-rules';
import ExactHoursEditor from '../../forms/exact-hours-editor';
import FormSection from '../../forms/form-section';
import FieldMessage from '../../ui/field-message';
import SegmentedControl from '../../ui/segmented-control';
import Text from '../../ui/text';

/** Both views edit the same list of intervals, so switching between them converts nothing. */
const AvailabilitySection = ({ control }) => {
  const { t } = useTranslation();
  const [view, setView] = useState('grid');
  const {
    field: { value: intervals, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'availability',
    rules: buildScheduleRules(t, { requiredMessage: t('profile.schedule.required') }),
  });
  const hourCount = countWeeklyHours(intervals);

  return (
    <FormSection title={t('profile.editor.availability')} fieldNames={['availability']}>
      <FieldMessage error={error?.message} />
      <SegmentedControl
        options={[
          { value: 'grid', label: t('profile.schedule.grid') },
          { value: 'exactTimes', label: t('profile.schedule.exactTimes') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'grid' ? (
        <>
          <AvailabilityPresets intervals={intervals} onChange={onChange} />
          <AvailabilityGrid intervals={intervals} onChange={onChange} />
        </>
      ) : (
        <ExactHoursEditor initialIntervals={intervals} onChange={onChange} />
      )}
      <Text variant="label" color={hourCount > 0 ? 'primaryText' : 'textTertiary'} align="center">
        {t('profile.schedule.weeklyHours', { count: hourCount })}
      </Text>
    </FormSection>
  );
};

export default AvailabilitySection;
