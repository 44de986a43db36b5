import { StyleSheet, View } from 'react-native';

import IconTile from './icon-tile';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';

/** One sentence beside its icon. */
const FactRow = ({ icon, tone, text }) => {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      {!isNarrowWindow && <IconTile icon={icon} tone={tone} />}
      <Text style={styles.text}>{text}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { alignSelf: 'center', flex: 1 },
});

export default FactRow;
