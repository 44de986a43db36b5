import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AVAILABILITY_PRESETS } from '../../../constants/availability';
import { SPACING } from '../../../constants/theme';
import { expandGroups } from '../../../utils/schedule';
import Chip from '../../ui/chip';
import WrappingRow from '../../ui/wrapping-row';

const serializeIntervals = (intervals) =>
  intervals
    .map(({ day, start, end }) => `${day} ${start} ${end}`)
    .sort()
    .join();

const AvailabilityPresets = ({ intervals, onChange }) => {
  const { t } = useTranslation();

  return (
    <WrappingRow style={styles.chips}>
      {Object.entries(AVAILABILITY_PRESETS).map(([name, group]) => {
        const presetIntervals = expandGroups([group]);
        const isSelected = serializeIntervals(presetIntervals) === serializeIntervals(intervals);
        return (
          <Chip
            key={name}
            label={t(`profile.schedule.presets.${name}`)}
            selected={isSelected}
            onPress={() => onChange(isSelected ? [] : presetIntervals)}
            style={styles.chip}
          />
        );
      })}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm },
  chip: { flexBasis: '47%', flexGrow: 1, paddingHorizontal: SPACING.sm },
});

export default AvailabilityPresets;
