import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PoseSymbol from './pose-symbol';
import { RADII, SPACING } from '../../../constants/theme';
import { SELFIE_POSES } from '../../../constants/verification';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { useTheme } from '../../../hooks/use-theme';
import FontScaleLimit from '../../ui/font-scale-limit';
import Text from '../../ui/text';

/** Lays out `renderPicture(poseName, index)` for each pose, with its number, symbol and caption. */
const PoseGrid = ({ renderPicture }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useIsShortWindow() ? 92 : 168;

  return (
    <View style={styles.grid}>
      {SELFIE_POSES.map(({ name }, index) => (
        <View key={name} style={styles.cell}>
          <View style={[styles.picture, { backgroundColor: colors.primaryBorder, height }]}>
            {renderPicture(name, index)}
            <View style={[styles.number, { backgroundColor: colors.surface }]}>
              <Text variant="label" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <View style={[styles.symbol, { backgroundColor: colors.primary }]}>
              <PoseSymbol poseName={name} size={22} color="onPrimary" />
            </View>
          </View>
          <FontScaleLimit>
            <Text variant="label" align="center">
              {t(`verification.selfie.prompts.${name}.title`)}
            </Text>
          </FontScaleLimit>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1, gap: SPACING.xs },
  picture: { borderRadius: RADII.lg, overflow: 'hidden' },
  number: {
    alignItems: 'center',
    borderRadius: RADII.full,
    height: 24,
    justifyContent: 'center',
    left: SPACING.sm,
    position: 'absolute',
    top: SPACING.sm,
    width: 24,
  },
  symbol: {
    borderRadius: RADII.full,
    bottom: SPACING.sm,
    padding: 6,
    position: 'absolute',
    right: SPACING.sm,
  },
});

export default PoseGrid;
