import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldPair from './field-pair';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { toggleSelection } from '../../utils/selection';
import { WEEKDAYS } from '../../utils/weekdays';
import TimeField from '../date/time-field';
import Pressable from '../ui/pressable';
import Text from '../ui/text';

const DayToggle = ({ day, isSelected, onPress }) => {
  const { colors } = useTheme();
  const { formatWeekday, formatShortWeekday } = useFormatters();

  return (
    <Pressable
      role="checkbox"
      aria-label={formatWeekday(day)}
      aria-checked={isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[
        styles.day,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.borderStrong },
      ]}
    >
      <Text variant="tag" weight="semibold" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {formatShortWeekday(day)}
      </Text>
    </Pressable>
  );
};

// Two groups, so that a narrow screen wraps the week as 4 + 3 days instead of 6 + 1.
const DAY_GROUPS = [WEEKDAYS.slice(0, 4), WEEKDAYS.slice(4)];

/** `value` is `{ days, start, end }`: one time range on a set of weekdays. */
const HoursPicker = ({ value, onChange }) => {
  const { t } = useTranslation();

  const toggleDay = (day) => {
    playSelectionHaptic();
    onChange({ ...value, days: toggleSelection(WEEKDAYS, value.days, day) });
  };

  return (
    <>
      <View style={styles.week}>
        {DAY_GROUPS.map((days) => (
          <View key={days[0]} style={[styles.days, { flexGrow: days.length }]}>
            {days.map((day) => (
              <DayToggle
                key={day}
                day={day}
                isSelected={value.days.includes(day)}
                onPress={() => toggleDay(day)}
              />
            ))}
          </View>
        ))}
      </View>
      <FieldPair>
        <TimeField
          label={t('profile.schedule.start')}
          value={value.start}
          onChange={(start) => onChange({ ...value, start })}
        />
        <TimeField
          label={t('profile.schedule.end')}
          value={value.end}
          onChange={(end) => onChange({ ...value, end })}
        />
      </FieldPair>
    </>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  days: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    alignItems: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 40,
  },
});

export default HoursPicker;
