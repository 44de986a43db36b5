import { StyleSheet } from 'react-native';

import EmptyState from './empty-state';
import { SPACING } from '../../constants/theme';

/** The illustration, title and message of an EmptyState, at the top of a page with content. */
const PageIntro = (props) => <EmptyState style={styles.intro} {...props} />;

const styles = StyleSheet.create({
  intro: { flexGrow: 0, paddingBottom: SPACING.xs, paddingTop: 0 },
});

export default PageIntro;
