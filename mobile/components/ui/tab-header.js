import { StyleSheet, View } from 'react-native';

import Text from './text';
import { SIZES, SPACING } from '../../constants/theme';

const TabHeader = ({ title, right, children }) => (
  <View style={styles.header}>
    <View style={styles.titleRow}>
      <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  title: { flex: 1 },
});

export default TabHeader;
