import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './icon';
import Pressable from './pressable';
import Text from './text';
import { SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const BADGE_HEIGHT = 22;
// Above this scale, the Afaan Oromoo label breaks inside a word on a 320-point screen.
const MAX_FONT_SCALE = 1.15;

const VerifiedBadge = ({ onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = onPress ? Pressable : View;
  const pressableProps = onPress && { onPress, hitSlop: (SIZES.touchTarget - BADGE_HEIGHT) / 2 };

  return (
    <Container style={styles.container} {...pressableProps}>
      <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
        <Icon name="shield-checkmark" size={13} color="primaryText" />
        <Text
          variant="caption"
          weight="semibold"
          color="primaryText"
          maxFontScale={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t('ui.idVerified')}
        </Text>
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, minHeight: BADGE_HEIGHT },
  badge: {
    alignItems: 'center',
    borderRadius: 6,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});

export default VerifiedBadge;
