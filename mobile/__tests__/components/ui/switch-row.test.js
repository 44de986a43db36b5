import { screen, userEvent } from '@testing-library/react-native';

import SwitchRow from '../../../components/ui/switch-row';
import { renderComponent } from '../../support/render-component';

it.each([true, false])('reports the opposite of %s when pressed', async (value) => {
  const onValueChange = jest.fn();
  await renderComponent(<SwitchRow title="Messages" value={value} onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Messages', checked: value }));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
