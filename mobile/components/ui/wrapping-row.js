import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

const WrappingRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
  },
});

export default WrappingRow;
