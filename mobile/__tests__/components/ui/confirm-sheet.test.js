import { fireEvent, screen } from '@testing-library/react-native';

import ConfirmSheet from '../../../components/ui/confirm-sheet';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

const renderConfirmSheet = (props) =>
  renderScreen(() => (
    <ConfirmSheet
      visible
      title="Block Hanna?"
      message="The chat ends."
      confirmLabel="Block"
      {...props}
    />
  ));

it('calls onConfirm without the press event', async () => {
  const onConfirm = jest.fn();
  const { user } = await renderConfirmSheet({ onConfirm });

  await user.press(getButton('Block'));

  expect(onConfirm).toHaveBeenCalledWith();
});

it('cannot be closed while pending', async () => {
  const onClose = jest.fn();
  await renderConfirmSheet({ onClose, pending: true });

  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');

  expect(onClose).not.toHaveBeenCalled();
});

it('shows the translated error', async () => {
  await renderConfirmSheet({ error: { code: 'network_error' } });

  expect(screen.getByRole('alert', { name: /could not reach Wabi/ })).toBeOnTheScreen();
});
