import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import { useTheme } from '../../hooks/use-theme';
import Mark from '../illustrations/mark';
import Skyline from '../illustrations/skyline';
import WovenBorder from '../illustrations/woven-border';
import Text from '../ui/text';

export const LATIN_NAME = 'Wabi';
const ETHIOPIC_NAME = 'ዋቢ';

// In a shorter window, the full cover would push the last languages off the screen.
const MIN_FULL_COVER_WINDOW_HEIGHT = 760;

const WelcomeCover = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useScaledWindow().height < MIN_FULL_COVER_WINDOW_HEIGHT;

  return (
    <View style={[styles.cover, { backgroundColor: colors.cover }]}>
      <View style={styles.brand}>
        {!isCompact && <Mark size={64} inverted />}
        <View style={styles.names}>
          {isCompact && <Mark size={40} inverted />}
          <Text variant="display" color="onCover">
            {LATIN_NAME}
          </Text>
          <Text variant="display" color="gold">
            {ETHIOPIC_NAME}
          </Text>
        </View>
        <Text variant={isCompact ? 'secondary' : 'body'} color="onCover" align="center">
          {t('auth.language.tagline')}
        </Text>
      </View>
      {!isCompact && <Skyline />}
      <WovenBorder />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { flexGrow: 1 },
  brand: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  names: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});

export default WelcomeCover;
