import { StyleSheet, View } from 'react-native';

import CountBadge from '../components/ui/count-badge';
import FontScaleLimit from '../components/ui/font-scale-limit';
import Icon from '../components/ui/icon';
import Pressable from '../components/ui/pressable';
import Text from '../components/ui/text';
import { SPACING } from '../constants/theme';
import { useTheme } from '../hooks/use-theme';

const ICONS_BY_ROUTE = {
  Home: 'home',
  Connections: 'chatbubbles',
  Safety: 'shield',
  Me: 'person-circle',
};

const LONGEST_LABEL_WIDTH = 77;

const TabItem = ({ icon, options, isSelected, onPress }) => (
  <Pressable
    role="tab"
    aria-label={options.tabBarAccessibilityLabel ?? options.title}
    aria-selected={isSelected}
    onPress={onPress}
    style={styles.item}
  >
    <View>
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={25}
        color={isSelected ? 'primaryText' : 'textTertiary'}
      />
      <CountBadge count={options.tabBarBadge} style={styles.badge} />
    </View>
    <Text
      variant="caption"
      weight={isSelected ? 'semibold' : 'medium'}
      color={isSelected ? 'primaryText' : 'textTertiary'}
      numberOfLines={1}
    >
      {options.title}
    </Text>
  </Pressable>
);

/** Replaces the default tab bar, whose fixed height clips Ge'ez labels. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors } = useTheme();

  const selectTab = (route) => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.border },
        { paddingBottom: insets.bottom },
      ]}
    >
      <FontScaleLimit minWindowWidth={state.routes.length * LONGEST_LABEL_WIDTH}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            icon={ICONS_BY_ROUTE[route.name]}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </FontScaleLimit>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  item: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: 6, paddingTop: SPACING.sm },
  badge: { position: 'absolute', right: -10, top: -SPACING.xs },
});

export default TabBar;
