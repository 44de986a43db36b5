let openPromptCount = 0;

/**
 * Runs `openPrompt`, which shows a picker, a permission prompt or a biometric prompt. Android
 * reports the app as in the background meanwhile, which the app lock must not act on.
 */
export const trackSystemPrompt = async (openPrompt) => {
  openPromptCount += 1;
  try {
    return await openPrompt();
  } finally {
    openPromptCount -= 1;
  }
};

export const systemPrompt = { isOpen: () => openPromptCount > 0 };
