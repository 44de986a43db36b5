import { screen } from '@testing-library/react-native';

import VerificationBanner from '../../../components/verification/verification-banner';
import { createMe } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { getCurrentRoute, renderScreen } from '../../support/render-screen';
import { mockStatus } from '../../support/render-verification';
import {
  createIssuerCodeStatus,
  createPendingStatus,
  createRejectedStatus,
  createStatus,
} from '../../support/verification-factories';

it.each([
  ['Verify your ID to connect', 'none', createStatus()],
  ['Enter your Fayda code', 'pending', createIssuerCodeStatus()],
  ['We are checking your ID', 'pending', createPendingStatus()],
  ['We could not verify your ID', 'rejected', createRejectedStatus()],
])('opens Verification from "%s"', async (title, verification, status) => {
  mockStatus(status);
  await renderScreen(VerificationBanner, { me: createMe({ verification }) });

  await pressButton(new RegExp(title));

  expect(getCurrentRoute().name).toBe('Verification');
});

it('renders nothing for a verified user', async () => {
  await renderScreen(VerificationBanner);

  expect(screen.queryByRole('button')).toBeNull();
});
