import { screen } from '@testing-library/react-native';

import SelectSheet from '../../../components/ui/select-sheet';
import { renderScreen } from '../../support/render-screen';

const OPTIONS = [
  { value: 5, label: '5 km' },
  { value: 10, label: '10 km' },
];

it('checks the option that has the current value', async () => {
  await renderScreen(() => <SelectSheet visible options={OPTIONS} value={10} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('10 km');
});

it('closes with the value of the pressed option', async () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const { user } = await renderScreen(() => (
    <SelectSheet visible options={OPTIONS} {...handlers} />
  ));

  await user.press(screen.getByRole('radio', { name: '5 km' }));

  expect(handlers.onChange).toHaveBeenCalledWith(5);
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});
