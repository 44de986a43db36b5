import { StyleSheet } from 'react-native';

import Divider from './divider';

/** Marks the edge at which a scroll view clips its content. It takes no space in the layout. */
const ScrollEdge = () => <Divider style={styles.edge} />;

const styles = StyleSheet.create({
  edge: { marginBottom: -1, zIndex: 1 },
});

export default ScrollEdge;
