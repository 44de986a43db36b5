import { Keyboard } from 'react-native';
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

/** Blurs the focused field, and resolves once the keyboard has closed. */
const dismiss = () => {
  // KeyboardController does not blur a field whose keyboard Android's back button has closed.
  Keyboard.dismiss();
  return KeyboardController.dismiss();
};

/** Android draws edge to edge, so the keyboard covers the window instead of resizing it. */
export const keyboard = {
  isOpen: () => KeyboardController.isVisible(),
  subscribe,
  dismiss,
  listDismissMode: 'on-drag',
  Provider: KeyboardProvider,
  AvoidingView: KeyboardAvoidingView,
  AwareScrollView: KeyboardAwareScrollView,
  StickyView: KeyboardStickyView,
};
