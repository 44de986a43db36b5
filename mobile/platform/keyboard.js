import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardEvents,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

// KeyboardController.isVisible changes on these two events.
const VISIBILITY_EVENTS = ['keyboardWillShow', 'keyboardDidHide'];

const subscribe = (listener) => {
  const subscriptions = VISIBILITY_EVENTS.map((name) => KeyboardEvents.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** Android draws edge to edge, so the keyboard covers the window instead of resizing it. */
export const keyboard = {
  isOpen: () => KeyboardController.isVisible(),
  subscribe,
  /** Resolves once the keyboard has closed. */
  dismiss: () => KeyboardController.dismiss(),
  listDismissMode: 'on-drag',
  Provider: KeyboardProvider,
  AvoidingView: KeyboardAvoidingView,
  AwareScrollView: KeyboardAwareScrollView,
  StickyView: KeyboardStickyView,
};
