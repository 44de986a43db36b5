import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { groupIntervals } from '../../utils/schedule';
import { WEEKDAYS } from '../../utils/weekdays';
import Text from '../ui/text';

/** The rows below repeat its content, so it is hidden from screen readers and does not scale. */
const WeekStrip = ({ days }) => {
  const { colors } = useTheme();
  const { formatShortWeekday } = useFormatters();

  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAYS.map((day) => {
        const isIncluded = days.includes(day);
        return (
          <View
            key={day}
            style={[styles.day, { backgroundColor: isIncluded ? colors.primaryTint : colors.fill }]}
          >
            <Text
              variant="caption"
              weight={isIncluded ? 'semibold' : 'regular'}
              color={isIncluded ? 'primaryText' : 'textTertiary'}
              allowFontScaling={false}
            >
              {formatShortWeekday(day)}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const AvailabilitySummary = ({ intervals }) => {
  const { t } = useTranslation();
  const { formatWeekdays, formatTimeRange } = useFormatters();

  const formatHours = (start, end) =>
    start === '00:00' && end === '24:00'
      ? t('profile.schedule.allDay')
      : formatTimeRange(start, end);

  return (
    <>
      <WeekStrip days={intervals.map(({ day }) => day)} />
      <View style={styles.rows}>
        {groupIntervals(intervals).map(({ days, start, end }) => (
          <View key={`${start}-${end}`} accessible style={styles.row}>
            <Text variant="label">{formatWeekdays(days)}</Text>
            <Text variant="secondary">{formatHours(start, end)}</Text>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    alignItems: 'center',
    borderRadius: RADII.sm,
    flexGrow: 1,
    height: 40,
    justifyContent: 'center',
    minWidth: 30,
  },
  rows: { gap: SPACING.sm },
  row: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default AvailabilitySummary;
