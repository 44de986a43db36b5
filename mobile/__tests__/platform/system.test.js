import { Linking } from 'react-native';

import { system } from '../../platform/system';

it('opens the dialler with the number', async () => {
  await system.dialNumber('991');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:991');
});

it('reports a device without a dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));

  expect(await system.dialNumber('991')).toBe(false);
});
