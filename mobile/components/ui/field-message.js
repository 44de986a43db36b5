import { StyleSheet } from 'react-native';

import AlertRegion from './alert-region';
import IconLabel from './icon-label';
import Text from './text';

const FieldMessage = ({ error, hint }) => {
  if (error) {
    return (
      <AlertRegion message={error} style={styles.message}>
        <IconLabel icon="alert-circle" label={error} color="dangerText" />
      </AlertRegion>
    );
  }

  return hint ? (
    <Text variant="secondary" style={styles.message}>
      {hint}
    </Text>
  ) : null;
};

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});

export default FieldMessage;
