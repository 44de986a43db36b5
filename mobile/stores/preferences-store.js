import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage, i18n } from '../locales';

/**
 * Settings of the device, which outlive a sign-out. `language` is null until the user chooses one.
 * A null `calendar` or `clock` selects the default of the language.
 */
export const usePreferencesStore = create(
  persist(
    (set) => ({
      language: null,
      calendar: null,
      clock: null,
      isAppLockEnabled: false,
      isNotificationPromptDismissed: false,
      setLanguage: (language) => set({ language }),
      setCalendar: (calendar) => set({ calendar }),
      setClock: (clock) => set({ clock }),
      setIsAppLockEnabled: (isAppLockEnabled) => set({ isAppLockEnabled }),
      dismissNotificationPrompt: () => set({ isNotificationPromptDismissed: true }),
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // The startup sequence awaits rehydrate() while the splash screen is visible.
      skipHydration: true,
    },
  ),
);

usePreferencesStore.subscribe(({ language }, previousState) => {
  if (language !== previousState.language) {
    i18n.changeLanguage(language ?? getDeviceLanguage());
  }
});
