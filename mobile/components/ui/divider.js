import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/use-theme';

const Divider = ({ vertical = false, style }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        vertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.border },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: 1 },
  vertical: { alignSelf: 'stretch', width: 1 },
});

export default Divider;
