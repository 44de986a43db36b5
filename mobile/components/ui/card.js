import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Divider from './divider';
import Pressable from './pressable';
import SectionHeading from './section-heading';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const insertDividers = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

const Card = ({
  title,
  accessory,
  tone,
  selected = false,
  list = false,
  style,
  children,
  ...containerProps
}) => {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Pressable : View;

  return (
    <Container
      style={[
        styles.card,
        list && styles.list,
        { backgroundColor: colors.surface, borderColor: colors.border },
        tone && { backgroundColor: colors[`${tone}Tint`], borderColor: colors[`${tone}Border`] },
        selected && {
          backgroundColor: colors.selected,
          borderColor: colors.primary,
          boxShadow: `0 0 0 1px ${colors.primary}`,
        },
        style,
      ]}
      {...containerProps}
    >
      {title && (
        <SectionHeading
          title={title}
          accessory={accessory}
          style={list ? styles.listTitle : styles.title}
        />
      )}
      {list ? insertDividers(children) : children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.lg,
    borderWidth: 1,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.04)',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  list: { gap: 0, paddingVertical: 0 },
  title: { marginTop: 0 },
  listTitle: { marginTop: SPACING.lg },
});

export default Card;
