import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import IconTile from './icon-tile';
import Pressable from './pressable';
import Text from './text';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';

const ListRow = ({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  leading,
  trailing,
  destructive = false,
  style,
  ...containerProps
}) => {
  const isNarrowWindow = useIsNarrowWindow();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Pressable : View;
  const hasChevron = isPressable && trailing === undefined;
  const picture = icon ? <IconTile icon={icon} tone={destructive ? 'danger' : tone} /> : leading;

  return (
    <Container
      style={[styles.row, containerProps.disabled && styles.disabled, style]}
      {...containerProps}
    >
      {!isNarrowWindow && picture}
      <View style={styles.labels}>
        <Text weight="semibold" color={destructive ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textTertiary" /> : trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
  disabled: { opacity: 0.5 },
});

export default ListRow;
