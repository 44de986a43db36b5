import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';

const MIN_FIELD_WIDTH = 104;

/** Two fields of equal width, which stack when large text would break their words. */
const FieldPair = ({ children, ...viewProps }) => {
  const { fontScale } = useScaledWindow();

  return (
    <View style={styles.row} {...viewProps}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});

export default FieldPair;
