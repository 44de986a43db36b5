import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Fills a row with its buttons, and stacks them when their labels do not fit side by side. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (button) => (
      <View style={styles.cell}>{button}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '48%' },
});

export default ButtonRow;
