import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from './button';
import Card from './card';
import Text from './text';
import { SPACING } from '../../constants/theme';
import Illustration from '../illustrations/illustration';

/** True for a list whose header takes a part of the height of its empty and error states. */
export const BelowListHeaderContext = createContext(false);

/** The layout of EmptyState that keeps its button in view below a list header in a short window. */
const DenseEmptyState = ({ illustration, title, message, action }) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <Illustration name={illustration} width={88} />
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
    </View>
    {message && <Text variant="secondary">{message}</Text>}
    <Button compact {...action} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});

export default DenseEmptyState;
