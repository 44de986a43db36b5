import { StyleSheet, View } from 'react-native';

import IconLabel from './icon-label';
import Text from './text';

const FieldMessage = ({ error, hint }) => {
  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <IconLabel icon="alert-circle" label={error} color="dangerText" />
      </View>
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
