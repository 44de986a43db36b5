import { screen } from '@testing-library/react-native';

import SwitchRow from '../../components/ui/switch-row';
import { useMe } from '../../hooks/use-me';
import { useSetAvailability } from '../../hooks/use-profile';
import { getRequestBodies, mockApi } from '../support/mock-api';
import { createHelperMe } from '../support/profile-factories';
import { renderScreen } from '../support/render-screen';

const AvailabilitySwitch = () => {
  const { data: me } = useMe();
  const { mutate } = useSetAvailability();
  return <SwitchRow title="Available" value={me.profile.isAvailable} onValueChange={mutate} />;
};

describe('useSetAvailability', () => {
  it('saves the whole profile with only isAvailable changed', async () => {
    const unavailableMe = createHelperMe({ isAvailable: false });
    mockApi.onPut('/me/profile').reply(200, unavailableMe);
    const { user } = await renderScreen(AvailabilitySwitch, { me: createHelperMe() });

    await user.press(screen.getByRole('switch'));
    await screen.findByRole('switch', { checked: false });

    expect(getRequestBodies('put', '/me/profile')).toEqual([unavailableMe.profile]);
  });
});
