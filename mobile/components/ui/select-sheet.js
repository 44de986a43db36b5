import { useRef } from 'react';
import { View } from 'react-native';

import RadioRow from './radio-row';
import Sheet from './sheet';
import { SIZES } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';

// Keeps the preceding options visible above the selected one.
const SELECTED_ROW_OFFSET = 2.5 * SIZES.control;

const SelectSheet = ({ visible, onClose, title, options, value, onChange }) => {
  const scrollRef = useRef(null);

  const scrollToRow = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - SELECTED_ROW_OFFSET),
      animated: false,
    });

  const selectOption = (option) => {
    playSelectionHaptic();
    onChange(option.value);
    onClose();
  };

  return (
    <Sheet visible={visible} onClose={onClose} title={title} scrollRef={scrollRef}>
      <View role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            selected={option.value === value}
            onLayout={option.value === value ? scrollToRow : undefined}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default SelectSheet;
