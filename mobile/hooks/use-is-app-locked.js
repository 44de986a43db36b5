import { createContext, useContext } from 'react';

export const AppLockedContext = createContext(false);

/** Screens stay mounted and focused below the lock screen, where the user cannot see them. */
export const useIsAppLocked = () => useContext(AppLockedContext);
