import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from './button';
import DenseEmptyState, { BelowListHeaderContext } from './dense-empty-state';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import Illustration from '../illustrations/illustration';

const SMALL_ILLUSTRATION_WIDTH = 140;

const getTitleVariant = ({ large, compact }) => {
  if (large) return 'title';
  return compact ? 'heading' : 'subtitle';
};

/** `action` holds the props of a Button. */
const EmptyState = ({
  illustration,
  title,
  message,
  action,
  large = false,
  compact = false,
  style,
  children,
}) => {
  const isShortWindow = useIsShortWindow();
  const isBelowListHeader = useContext(BelowListHeaderContext);
  if (action && isBelowListHeader && isShortWindow) {
    return (
      <DenseEmptyState
        illustration={illustration}
        title={title}
        message={message}
        action={action}
      />
    );
  }

  const isIllustrationSmall = compact || isShortWindow;

  return (
    <View style={[styles.container, !compact && styles.grow, style]}>
      <View style={styles.summary}>
        <Illustration
          name={illustration}
          width={isIllustrationSmall ? SMALL_ILLUSTRATION_WIDTH : undefined}
        />
        <Text
          role="heading"
          variant={getTitleVariant({ large: large && !isShortWindow, compact })}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message && (
          <Text variant={compact ? 'secondary' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, justifyContent: 'center', paddingVertical: SPACING.lg },
  grow: { flexGrow: 1 },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  title: { marginTop: SPACING.sm },
  action: {
    alignSelf: 'center',
    marginTop: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
  },
});

export default EmptyState;
