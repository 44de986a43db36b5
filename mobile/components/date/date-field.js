import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DatePartSelect from './date-part-select';
import { useDateParts } from './use-date-parts';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import {
  CALENDARS,
  countDaysInMonth,
  countMonths,
  getAge,
  getDateParts,
} from '../../utils/calendar';
import FieldMessage from '../ui/field-message';
import SegmentedControl from '../ui/segmented-control';
import Text from '../ui/text';

const listOptions = (first, last, formatLabel = String) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: formatLabel(first + index),
  }));

/** `value` is an ISO Gregorian date or null. `minDate` and `maxDate` limit the years on offer. */
const DateField = ({ label, value, onChange, minDate, maxDate, showsAge = false, error }) => {
  const { t } = useTranslation();
  const { calendar: initialCalendar, formatDate, formatMonth } = useFormatters();
  const { calendar, parts, selectCalendar, selectPart } = useDateParts({
    value,
    onChange,
    initialCalendar,
  });

  const years = listOptions(
    getDateParts(minDate, calendar).year,
    getDateParts(maxDate, calendar).year,
  );
  const optionsByPart = {
    day: listOptions(1, countDaysInMonth(parts, calendar)),
    month: listOptions(1, countMonths(calendar), (month) => formatMonth(month, calendar)),
    year: showsAge ? years.reverse() : years,
  };

  const describeValue = () => {
    const otherDate = formatDate(value, { calendar: CALENDARS.find((name) => name !== calendar) });
    if (!showsAge) return otherDate;
    return `${otherDate} · ${t('format.dateField.age', { count: getAge(value) })}`;
  };

  return (
    <View role="group" aria-label={label} style={styles.field}>
      {label && <Text variant="label">{label}</Text>}
      <SegmentedControl
        options={CALENDARS.map((name) => ({
          value: name,
          label: t(`format.dateField.calendars.${name}`),
        }))}
        value={calendar}
        onChange={selectCalendar}
      />
      <View style={styles.row}>
        {Object.entries(optionsByPart).map(([partName, options]) => (
          <DatePartSelect
            key={partName}
            label={t(`format.dateField.parts.${partName}`)}
            options={options}
            value={parts[partName]}
            onChange={(partValue) => selectPart(partName, partValue)}
            invalid={Boolean(error)}
            style={styles[partName]}
          />
        ))}
      </View>
      <FieldMessage hint={value && describeValue()} />
      <FieldMessage error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  // Wraps when a long Afaan Oromoo month name or a large font leaves no room for the year.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  day: { flexGrow: 1 },
  month: { flexGrow: 3 },
  year: { flexGrow: 1 },
});

export default DateField;
