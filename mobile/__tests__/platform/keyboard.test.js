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
