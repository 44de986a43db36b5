import { StyleSheet, View } from 'react-native';

import Accessory from './accessory';
import Text from './text';
import { SPACING } from '../../constants/theme';

const SectionHeading = ({ title, accessory, style }) => (
  <View style={[styles.row, style]}>
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
    <Accessory content={accessory} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
  title: { flexShrink: 1 },
});

export default SectionHeading;
