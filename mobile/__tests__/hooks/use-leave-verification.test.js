import { screen } from '@testing-library/react-native';

import Button from '../../components/ui/button';
import { useLeaveVerification } from '../../hooks/use-leave-verification';
import { useAuthStore } from '../../stores/auth-store';
import { getCurrentRoute, renderScreen } from '../support/render-screen';

const LeaveButton = () => <Button label="Look around first" onPress={useLeaveVerification()} />;

it('goes back when another screen opened Verification', async () => {
  const { user } = await renderScreen(LeaveButton);

  await user.press(screen.getByRole('button'));

  expect(getCurrentRoute().name).toBe('Previous');
});

it('completes the step during onboarding', async () => {
  const { user } = await renderScreen(LeaveButton, { canGoBack: false });

  await user.press(screen.getByRole('button'));

  expect(useAuthStore.getState().isVerificationStepDone).toBe(true);
});
