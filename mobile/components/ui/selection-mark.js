import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const SelectionMark = ({ selected }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.mark,
        selected
          ? { backgroundColor: colors.primary }
          : { borderColor: colors.textTertiary, borderWidth: 1.5 },
      ]}
    >
      {selected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: RADII.full,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
});

export default SelectionMark;
