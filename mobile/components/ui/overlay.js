import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import ToastOutlet from './toast-outlet';

/**
 * Draws its children above the navigator. iOS presents one view controller at a time, so a Modal
 * that is still closing would prevent the next sheet or the image picker from opening.
 */
const Overlay = ({ onRequestClose, children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
      <ToastOutlet />
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
      <ToastOutlet />
    </Modal>
  );

export default Overlay;
