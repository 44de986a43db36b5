import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { CLOCKS } from '../../utils/clock';
import { getFieldStyle } from '../ui/field-style';
import Pressable from '../ui/pressable';
import Text from '../ui/text';

/** `value` is an HH:mm time. The picker returns midnight as 00:00. */
const TimeField = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { TimePicker } = usePlatform();
  const { clock, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const otherClock = CLOCKS.find((name) => name !== clock);

  const confirmTime = (time) => {
    setIsOpen(false);
    onChange(time);
  };

  return (
    <>
      <Pressable
        aria-label={label}
        aria-valuetext={formatTime(value)}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, getFieldStyle(colors, { isFocused: isOpen })]}
      >
        <Text variant="caption">{label}</Text>
        <Text weight="semibold" style={styles.time}>
          {formatTime(value)}
        </Text>
        <Text variant="caption" color="primaryText">
          {t(`format.timeField.clocks.${otherClock}`, {
            time: formatTime(value, { clock: otherClock }),
          })}
        </Text>
      </Pressable>
      <TimePicker
        visible={isOpen}
        title={label}
        value={value}
        onConfirm={confirmTime}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  // Aligns the captions of two fields when only one time wraps.
  time: { flexGrow: 1 },
});

export default TimeField;
