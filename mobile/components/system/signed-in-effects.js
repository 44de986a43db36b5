import { useChatSession } from '../../hooks/use-chat-session';
import { useLanguageSync } from '../../hooks/use-language-sync';

/** Runs the background work of a signed-in user who has finished onboarding. */
const SignedInEffects = () => {
  useLanguageSync();
  useChatSession();

  return null;
};

export default SignedInEffects;
