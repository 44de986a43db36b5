import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Draws its children above the navigator. iOS presents one view controller at a time, so a Modal
 * that is still closing would prevent the next sheet or the image picker from opening.
 */
const Overlay = ({ onRequestClose, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );

export default Overlay;
