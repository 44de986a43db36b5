import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import SwitchRow from '../../../components/ui/switch-row';

it.each([true, false])('reports the opposite of %s when pressed', async (value) => {
  const onValueChange = jest.fn();
  await renderAsync(<SwitchRow title="Messages" value={value} onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Messages', checked: value }));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
