import { Keyboard } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { keyboard } from '../../platform/keyboard';

it.each([true, false])('reports isOpen %s from the controller', (isVisible) => {
  KeyboardController.isVisible.mockReturnValueOnce(isVisible);

  expect(keyboard.isOpen()).toBe(isVisible);
});

it.each(['keyboardWillShow', 'keyboardDidHide'])('subscribes the listener to %s', (eventName) => {
  const listener = jest.fn();

  keyboard.subscribe(listener);

  expect(KeyboardEvents.addListener).toHaveBeenCalledWith(eventName, listener);
});

it('removes both subscriptions when the listener unsubscribes', () => {
  const remove = jest.fn();
  KeyboardEvents.addListener.mockReturnValue({ remove });
  const unsubscribe = keyboard.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});

it('blurs the focused field on dismiss', async () => {
  const blurField = jest.spyOn(Keyboard, 'dismiss');

  await keyboard.dismiss();

  expect(blurField).toHaveBeenCalled();
});

it('does not resolve dismiss before the keyboard has closed', async () => {
  KeyboardController.dismiss.mockReturnValueOnce(new Promise(() => {}));
  const onClosed = jest.fn();

  keyboard.dismiss().then(onClosed);
  await jest.runAllTimersAsync();

  expect(onClosed).not.toHaveBeenCalled();
});
