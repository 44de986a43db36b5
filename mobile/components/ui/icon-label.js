import { StyleSheet, View } from 'react-native';

import InlineIcon from './inline-icon';
import Text from './text';

const IconLabel = ({ icon, label, color = 'textSecondary', style }) => (
  <View style={[styles.row, style]}>
    <InlineIcon name={icon} size={16} color={color} style={styles.icon} />
    <Text variant="secondary" color={color} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexDirection: 'row', flexShrink: 1, gap: 6 },
  icon: { marginTop: 2 },
  label: { flexShrink: 1 },
});

export default IconLabel;
