import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/use-theme';
import { playSelectionHaptic } from '../../../utils/haptics';
import Pressable from '../../ui/pressable';

const ShutterButton = ({ label, loading, onPress }) => {
  const { colors } = useTheme();

  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      disabled={loading}
      onPressIn={playSelectionHaptic}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]}>
        {loading && <ActivityIndicator aria-hidden color={colors.surface} />}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  ring: { borderRadius: RADII.full, borderWidth: 4, height: 76, padding: SPACING.xs, width: 76 },
  disc: { borderRadius: RADII.full, flex: 1, justifyContent: 'center' },
});

export default ShutterButton;
