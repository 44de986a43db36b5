import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import IdCard from '../illustrations/id-card';

const CardPanel = ({ side, cardWidth }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { backgroundColor: colors.primaryTint }]}>
      <View style={styles.card}>
        <IdCard side={side} width={cardWidth} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center', borderRadius: RADII.lg, padding: SPACING.lg },
  card: {
    borderRadius: RADII.sm,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.14)',
    transform: [{ rotate: '-3deg' }],
  },
});

export default CardPanel;
