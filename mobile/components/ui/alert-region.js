import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** Announces `message`, the text of `children`, because iOS ignores `aria-live`. */
const AlertRegion = ({ message, style, children }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={style}>
      {children}
    </View>
  );
};

export default AlertRegion;
