import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_PARTS } from '../../../constants/availability';
import { RADII, SIZES, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/use-formatters';
import { useTheme } from '../../../hooks/use-theme';
import { convertToEthiopianClock, parseTime } from '../../../utils/clock';
import { playSelectionHaptic } from '../../../utils/haptics';
import { collectMinutes, getCoverage, toggleInterval } from '../../../utils/schedule';
import { WEEKDAYS } from '../../../utils/weekdays';
import Icon from '../../ui/icon';
import IconLabel from '../../ui/icon-label';
import IconTile from '../../ui/icon-tile';
import Pressable from '../../ui/pressable';
import Text from '../../ui/text';

const CELL_APPEARANCES = {
  full: {
    checked: true,
    background: 'primary',
    border: 'primary',
    icon: 'checkmark',
    color: 'onPrimary',
  },
  partial: {
    checked: 'mixed',
    background: 'primaryTint',
    border: 'primary',
    icon: 'time-outline',
    color: 'primaryText',
  },
  none: { checked: false, background: 'surface', border: 'outline' },
};

// The columns cannot grow with the font, and each cell's label repeats this text in full.
const ColumnHeader = ({ part: { name, start, end, icon, tone } }) => {
  const { t } = useTranslation();
  const { clock } = useFormatters();
  const getHour = (time) =>
    parseTime(clock === 'ethiopian' ? convertToEthiopianClock(time).time : time).hour;

  return (
    <View style={styles.columnHeader}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Text
        variant="caption"
        color="text"
        align="center"
        allowFontScaling={false}
        style={styles.partName}
      >
        {t(`profile.schedule.dayParts.${name}`)}
      </Text>
      <Text variant="caption" allowFontScaling={false}>
        {`${getHour(start)}–${getHour(end)}`}
      </Text>
    </View>
  );
};

const Cell = ({ cell: { name, day, start, end, coverage }, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekday, formatTimeRange } = useFormatters();
  const { checked, background, border, icon, color } = CELL_APPEARANCES[coverage];

  return (
    <Pressable
      role="checkbox"
      aria-label={[formatWeekday(day), t(`profile.schedule.dayParts.${name}`)].join(', ')}
      aria-checked={checked}
      accessibilityHint={formatTimeRange(start, end)}
      hitSlop={SPACING.xs / 2}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {icon && <Icon name={icon} color={color} />}
    </Pressable>
  );
};

const AvailabilityGrid = ({ intervals, onChange }) => {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatters();
  const minutes = collectMinutes(intervals);
  const cells = WEEKDAYS.flatMap((day) =>
    DAY_PARTS.map((part) => ({ ...part, day, coverage: getCoverage(minutes, { ...part, day }) })),
  );

  const toggleCell = (cell) => {
    playSelectionHaptic();
    onChange(toggleInterval(intervals, cell));
  };

  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          <View style={styles.dayName} />
          {DAY_PARTS.map((part) => (
            <ColumnHeader key={part.name} part={part} />
          ))}
        </View>
        {WEEKDAYS.map((day) => (
          <View key={day} style={styles.row}>
            <Text aria-hidden variant="label" allowFontScaling={false} style={styles.dayName}>
              {formatShortWeekday(day)}
            </Text>
            {cells
              .filter((cell) => cell.day === day)
              .map((cell) => (
                <Cell key={cell.name} cell={cell} onPress={() => toggleCell(cell)} />
              ))}
          </View>
        ))}
      </View>
      {cells.some(({ coverage }) => coverage === 'partial') && (
        <IconLabel icon="time-outline" label={t('profile.schedule.partialHint')} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  dayName: { alignSelf: 'center', width: 38 },
  columnHeader: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  // "Afternoon" is wider than its column on a 320-point screen.
  partName: { alignSelf: 'stretch', fontSize: 11, marginHorizontal: -6, marginTop: SPACING.xs },
  cell: {
    alignItems: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget - SPACING.xs,
  },
});

export default AvailabilityGrid;
