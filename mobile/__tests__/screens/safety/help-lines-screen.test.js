import { screen } from '@testing-library/react-native';

import HelpLinesScreen from '../../../screens/safety/help-lines-screen';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

it.each([
  [/^Police/, '991'],
  [/^Fire and ambulance/, '939'],
  [/^Red Cross ambulance/, '907'],
  [/^Violence against women/, '7711'],
  [/^Human trafficking/, '8797'],
])('dials %s at %s', async (name, number) => {
  const { user, platform } = await renderScreen(HelpLinesScreen, { me: null, isOnline: false });

  await user.press(getButton(name));

  expect(platform.system.dialNumber).toHaveBeenCalledWith(number);
});

it('says so when the device has no dialler', async () => {
  const { user, platform } = await renderScreen(HelpLinesScreen);
  platform.system.dialNumber.mockResolvedValue(false);

  await user.press(getButton(/^Police/));

  expect(await screen.findByText(/This device cannot call/)).toBeOnTheScreen();
});
