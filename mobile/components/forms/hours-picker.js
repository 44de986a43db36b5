import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldPair from './field-pair';
import { RADII, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useScaledWindow } from '../../hooks/use-scaled-window';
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

// In a narrower window, a row has four days, because seven would be too small to press.
const MIN_FULL_WEEK_WINDOW_WIDTH = 370;

/** `value` is `{ days, start, end }`: one time range on a set of weekdays. */
const HoursPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const dayWidth = useScaledWindow().width >= MIN_FULL_WEEK_WINDOW_WIDTH ? '14.28%' : '25%';

  const toggleDay = (day) => {
    playSelectionHaptic();
    onChange({ ...value, days: toggleSelection(WEEKDAYS, value.days, day) });
  };

  return (
    <>
      <View style={styles.week}>
        {WEEKDAYS.map((day) => (
          <View key={day} style={[styles.cell, { width: dayWidth }]}>
            <DayToggle
              day={day}
              isSelected={value.days.includes(day)}
              onPress={() => toggleDay(day)}
            />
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
  week: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  day: {
    alignItems: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    justifyContent: 'center',
    minWidth: 40,
  },
});

export default HoursPicker;
