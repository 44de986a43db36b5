import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addToDate, getToday } from '../../utils/calendar';
import DateField from '../date/date-field';

const StartDateField = ({ control }) => {
  const { t } = useTranslation();
  const today = getToday();
  const { defaultValues } = useFormState({ control });
  // A saved date may have passed since; that must not block other edits.
  const isAllowed = (date) => date >= today || date === defaultValues.startDate;
  const [minDate] = [today, defaultValues.startDate].sort();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'startDate',
    rules: {
      required: t('posts.editor.startDateRequired'),
      validate: (date) => isAllowed(date) || t('posts.editor.startDateInPast'),
    },
  });

  return (
    <DateField
      value={value}
      minDate={minDate}
      maxDate={addToDate(today, { years: 1 })}
      error={error?.message}
      onChange={onChange}
    />
  );
};

export default StartDateField;
