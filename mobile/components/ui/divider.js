import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/use-theme';

const Divider = ({ style }) => {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors.border }, style]} />;
};

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', height: 1 },
});

export default Divider;
