import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AlertRegion from './alert-region';
import Icon from './icon';
import IconButton from './icon-button';
import InlineIcon from './inline-icon';
import Pressable from './pressable';
import Text from './text';
import { RADII, SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useTheme } from '../../hooks/use-theme';

const DEFAULT_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

const Banner = ({
  title,
  message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  onDismiss,
  style,
  ...containerProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Pressable : View;
  const foreground = `${tone}Text`;
  const borderColor = colors[`${tone}Border`];
  const labels = (
    <>
      {title && <Text weight="semibold">{title}</Text>}
      <Text variant="secondary" color={title ? 'textSecondary' : foreground}>
        {message}
      </Text>
    </>
  );

  return (
    <Container
      style={[
        styles.banner,
        title && styles.titled,
        { backgroundColor: colors[`${tone}Tint`], borderColor },
        style,
      ]}
      {...containerProps}
    >
      {!title && <InlineIcon name={icon} size={19} color={foreground} />}
      {title && !isNarrowWindow && (
        <View style={[styles.iconTile, { backgroundColor: borderColor }]}>
          <Icon name={icon} size={22} color={foreground} />
        </View>
      )}
      {tone === 'danger' && !isPressable ? (
        <AlertRegion message={message} style={styles.labels}>
          {labels}
        </AlertRegion>
      ) : (
        <View style={styles.labels}>{labels}</View>
      )}
      {isPressable && <Icon name="chevron-forward" size={18} color={foreground} />}
      {onDismiss && (
        <IconButton
          icon="close-outline"
          label={t('ui.dismiss')}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
  },
  titled: { alignItems: 'center', borderRadius: RADII.lg, borderWidth: 1, gap: SPACING.md },
  iconTile: {
    alignItems: 'center',
    borderRadius: RADII.md,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  labels: { flex: 1 },
  dismiss: { margin: -SPACING.md },
});

export default Banner;
