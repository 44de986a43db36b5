import { useMe } from './use-me';
import { useAuthStore } from '../stores/auth-store';
import { usePreferencesStore } from '../stores/preferences-store';

/** Returns a key of ROUTES_BY_STAGE. It derives from stored state, so onboarding resumes. */
export const useNavigationStage = () => {
  const language = usePreferencesStore((state) => state.language);
  const status = useAuthStore((state) => state.status);
  const isVerificationStepDone = useAuthStore((state) => state.isVerificationStepDone);
  const { data: me } = useMe();

  if (status === 'expired' || status === 'suspended') return status;
  if (status === 'signedOut') return language ? 'signIn' : 'language';
  if (status === 'registering') return 'role';
  if (!me) return 'accountLoading';
  if (me.profile) return 'main';
  return isVerificationStepDone ? 'profile' : 'verification';
};
