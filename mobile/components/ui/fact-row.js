import { StyleSheet, View } from 'react-native';

import IconTile from './icon-tile';
import Text from './text';
import { SPACING } from '../../constants/theme';

/** One sentence beside its icon. */
const FactRow = ({ icon, tone, text }) => (
  <View style={styles.row}>
    <IconTile icon={icon} tone={tone} />
    <Text style={styles.text}>{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { alignSelf: 'center', flex: 1 },
});

export default FactRow;
