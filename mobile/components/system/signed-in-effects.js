import { useLanguageSync } from '../../hooks/use-language-sync';

/** Runs the background work of a signed-in user who has finished onboarding. */
const SignedInEffects = () => {
  useLanguageSync();

  return null;
};

export default SignedInEffects;
