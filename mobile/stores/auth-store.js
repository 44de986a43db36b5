import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * The session, as session-service.js sets it. `status` is one of:
 * - `signedOut`, `expired`, `suspended`: there is no token, and the status gives the reason;
 * - `registering`: `token` is a registration token, and the user has not chosen a role;
 * - `signedIn`: `token` belongs to `userId`.
 */
export const useAuthStore = create(
  persist(
    (set) => ({
      status: 'signedOut',
      token: null,
      userId: null,
      isVerificationStepDone: false,
      completeVerificationStep: () => set({ isVerificationStepDone: true }),
    }),
    {
      name: 'auth',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // AsyncStorage is not encrypted; token-storage.js keeps the token in the secure store.
      partialize: ({ token, ...state }) => state,
      skipHydration: true,
    },
  ),
);
