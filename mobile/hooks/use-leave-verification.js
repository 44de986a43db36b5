import { useNavigation } from '@react-navigation/native';

import { useAuthStore } from '../stores/auth-store';

/** Returns a function that goes back from Verification or, during onboarding, to the next step. */
export const useLeaveVerification = () => {
  const navigation = useNavigation();
  const completeVerificationStep = useAuthStore((state) => state.completeVerificationStep);

  return () => (navigation.canGoBack() ? navigation.goBack() : completeVerificationStep());
};
