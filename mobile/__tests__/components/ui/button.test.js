import { screen, userEvent } from '@testing-library/react-native';

import Button from '../../../components/ui/button';
import { getButton } from '../../support/interactions';
import { renderComponent } from '../../support/render-component';

it('calls onPress when pressed', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await userEvent.press(getButton('Save'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([{ disabled: true }, { loading: true }])('ignores a press with %j', async (props) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});
