import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import Card from '../ui/card';
import Divider from '../ui/divider';
import ScoreRing from '../ui/score-ring';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

// In a narrower window, the badge does not fit between the picture and the score.
const MIN_INLINE_DETAILS_WIDTH = 360;
// These two keep the longest Afaan Oromoo word of a title on one line.
const NARROW_RING_SIZE = 44;
const MAX_TITLE_FONT_SCALE = 1.3;

/** The layout that a ranked helper and a ranked job share. */
const MatchCard = ({ picture, title, details, score, footer, onPress, children }) => {
  const hasInlineDetails = useScaledWindow().width >= MIN_INLINE_DETAILS_WIDTH;
  const detailsRow = <WrappingRow style={styles.details}>{details}</WrappingRow>;

  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        {picture}
        <View style={styles.labels}>
          <Text weight="semibold" maxFontScale={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
          {hasInlineDetails && detailsRow}
        </View>
        <ScoreRing score={score} size={hasInlineDetails ? undefined : NARROW_RING_SIZE} />
      </View>
      {!hasInlineDetails && detailsRow}
      {children}
      <Divider />
      <WrappingRow style={styles.footer}>{footer}</WrappingRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  details: { columnGap: 6 },
  footer: { justifyContent: 'space-between' },
});

export default MatchCard;
