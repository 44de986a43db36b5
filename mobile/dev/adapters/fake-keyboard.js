import { useEffect, useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import KeyboardPicture from './keyboard-picture';
import { hasKeyboard } from '../preview-options';

const WINDOW_HEIGHT_FRACTION = 0.44;
const MAX_HEIGHT = 336;
const FOCUS_POLL_INTERVAL_MS = 50;
const CLOSE_DURATION_MS = 250;

const getFocusedField = () =>
  hasKeyboard && document.activeElement.matches('input:not([role=switch]), textarea')
    ? document.activeElement
    : null;

// A browser sends no event when the focused field is removed or hidden.
const subscribe = (listener) => {
  const timer = setInterval(listener, FOCUS_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};

const dismiss = async () => {
  const wasOpen = getFocusedField() !== null;
  Keyboard.dismiss();
  if (wasOpen) await new Promise((resolve) => setTimeout(resolve, CLOSE_DURATION_MS));
};

const useFocusedField = () => useSyncExternalStore(subscribe, getFocusedField);

const useKeyboardHeight = () => {
  const { height } = useWindowDimensions();
  return useFocusedField() ? Math.min(Math.round(height * WINDOW_HEIGHT_FRACTION), MAX_HEIGHT) : 0;
};

// On a phone, pressing a button leaves the focus in the field.
const preserveFocus = (event) => {
  if (getFocusedField() && event.target.closest('[tabindex="0"]')) event.preventDefault();
};

const Provider = ({ children }) => {
  const field = useFocusedField();
  const height = useKeyboardHeight();

  useEffect(() => {
    document.addEventListener('mousedown', preserveFocus);
    return () => document.removeEventListener('mousedown', preserveFocus);
  }, []);

  return (
    <>
      {children}
      {field && <KeyboardPicture inputMode={field.inputMode} height={height} />}
    </>
  );
};

const AvoidingView = ({ keyboardVerticalOffset = 0, style, ...viewProps }) => {
  const height = useKeyboardHeight();
  const paddingBottom = height > 0 ? height + keyboardVerticalOffset : 0;
  return <View style={[style, { paddingBottom }]} {...viewProps} />;
};

const StickyView = ({ offset, children }) => {
  const height = useKeyboardHeight();
  const translateY = height > 0 ? offset.opened - height : 0;
  return <View style={{ transform: [{ translateY }] }}>{children}</View>;
};

// Assumes that the caret is on the last line.
const measureCaretBottom = (field) =>
  field.getBoundingClientRect().bottom - parseFloat(getComputedStyle(field).paddingBottom);

/** Adds the keyboard's height below the content, and scrolls the caret `bottomOffset` above it. */
const AwareScrollView = ({ ref, bottomOffset, contentContainerStyle, ...scrollProps }) => {
  const scrollRef = useRef(null);
  const field = useFocusedField();
  const height = useKeyboardHeight();
  useImperativeHandle(ref, () => scrollRef.current);

  useEffect(() => {
    const scrollView = scrollRef.current;
    if (!scrollView.contains(field)) return undefined;

    const initialOffset = scrollView.scrollTop;
    const observer = new ResizeObserver(() => {
      const overlap = measureCaretBottom(field) - (window.innerHeight - height - bottomOffset);
      scrollView.scrollTop += Math.max(overlap, 0);
    });
    observer.observe(field);
    return () => {
      observer.disconnect();
      scrollView.scrollTop = initialOffset;
    };
  }, [bottomOffset, field, height]);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[
        contentContainerStyle,
        { minHeight: `calc(100% + ${height}px)`, paddingBottom: height },
      ]}
      {...scrollProps}
    />
  );
};

/** Moves views by the rules of react-native-keyboard-controller, which does nothing in a browser. */
export const fakeKeyboard = {
  isOpen: () => getFocusedField() !== null,
  subscribe,
  dismiss,
  // With 'on-drag', react-native-web also dismisses the keyboard when the app scrolls the list.
  listDismissMode: 'none',
  Provider,
  AvoidingView,
  AwareScrollView,
  StickyView,
};
