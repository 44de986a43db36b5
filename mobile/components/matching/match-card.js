import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/card';
import Divider from '../ui/divider';
import ScoreRing from '../ui/score-ring';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

/** The layout that a ranked helper and a ranked job share. */
const MatchCard = ({ picture, title, details, score, footer, onPress, children }) => (
  <Card onPress={onPress}>
    <View style={styles.heading}>
      {picture}
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        <WrappingRow>{details}</WrappingRow>
      </View>
      <ScoreRing score={score} />
    </View>
    {children}
    <Divider />
    <WrappingRow style={styles.footer}>{footer}</WrappingRow>
  </Card>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  footer: { justifyContent: 'space-between' },
});

export default MatchCard;
