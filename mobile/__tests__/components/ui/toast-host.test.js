import { act, renderAsync, screen } from '@testing-library/react-native';

import ToastHost from '../../../components/ui/toast-host';
import { showErrorToast, showToast } from '../../../stores/toast-store';

it('shows only the latest toast', async () => {
  await renderAsync(<ToastHost />);
  await act(async () => showToast('Saved'));

  await act(async () => showErrorToast('Not sent'));

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('hides a toast when its timer expires', async () => {
  await renderAsync(<ToastHost />);
  await act(async () => showToast('Saved'));

  await act(async () => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
