import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** Starts the app in the foreground. Unlike the preset's mock, this one removes listeners. */
export const mockAppState = () => {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
};

export const setAppState = (appState) =>
  act(async () => {
    AppState.currentState = appState;
    [...listeners].forEach((listener) => listener(appState));
  });
