import { useChatSession } from '../../hooks/use-chat-session';
import { useLanguageSync } from '../../hooks/use-language-sync';
import { useRefreshOnVerified } from '../../hooks/use-refresh-on-verified';

/** Runs the background work of a signed-in user who has finished onboarding. */
const SignedInEffects = () => {
  useLanguageSync();
  useChatSession();
  useRefreshOnVerified();

  return null;
};

export default SignedInEffects;
