import { screen, userEvent } from '@testing-library/react-native';

import CodeInput from '../../../components/ui/code-input';
import { renderComponent } from '../../support/render-component';

const renderCodeInput = async (value = '') => {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  await renderComponent(<CodeInput label="Code" value={value} {...handlers} />);
  return handlers;
};

it.each(['481902', '481 902', 'Wabi code: 481902. Valid for 10 minutes.'])(
  'completes the code from the pasted text %j',
  async (text) => {
    const { onComplete } = await renderCodeInput();

    await userEvent.paste(screen.getByLabelText('Code'), text);

    expect(onComplete).toHaveBeenCalledWith('481902');
  },
);

it('reports five digits without completing', async () => {
  const { onChangeText, onComplete } = await renderCodeInput();

  await userEvent.paste(screen.getByLabelText('Code'), '48190');

  expect(onChangeText).toHaveBeenCalledWith('48190');
  expect(onComplete).not.toHaveBeenCalled();
});

it('does not complete again when a seventh digit is typed', async () => {
  const { onComplete } = await renderCodeInput('481902');

  await userEvent.type(screen.getByLabelText('Code'), '7');

  expect(onComplete).not.toHaveBeenCalled();
});
