import { StyleSheet, View } from 'react-native';

import Text from './text';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const MAX_DISPLAYED_COUNT = 99;
// A larger badge would cover the tab icon under it.
const MAX_FONT_SCALE = 1.2;

const CountBadge = ({ count, style }) => {
  const { colors } = useTheme();
  if (!count) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onDanger"
        numberOfLines={1}
        maxFontScale={MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.full,
    justifyContent: 'center',
    minHeight: 19,
    minWidth: 19,
    paddingHorizontal: 5,
  },
});

export default CountBadge;
