import { useChatSession } from '../../hooks/use-chat-session';
import { useLanguageSync } from '../../hooks/use-language-sync';
import { useNotificationTaps } from '../../hooks/use-notification-taps';
import { usePushRegistration } from '../../hooks/use-push-registration';
import { useRefreshOnVerified } from '../../hooks/use-refresh-on-verified';

/** Runs the background work of a signed-in user who has finished onboarding. */
const SignedInEffects = () => {
  useLanguageSync();
  useChatSession();
  useRefreshOnVerified();
  usePushRegistration();
  useNotificationTaps();

  return null;
};

export default SignedInEffects;
