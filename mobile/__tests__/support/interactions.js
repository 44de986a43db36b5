import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './clock';

// By default, the timers that become due during a press would run outside act().
export const setUpUser = () => userEvent.setup({ advanceTimers: advanceTime });

export const getButton = (name) => screen.getByRole('button', { name });

export const findButton = (name) => screen.findByRole('button', { name });

export const pressButton = async (name) => fireEventAsync.press(await findButton(name));

export const pressButtons = async (...names) => {
  for (const name of names) await pressButton(name);
};
