import { createContext, use } from 'react';

const PlatformContext = createContext(null);

export const PlatformProvider = ({ platform, children }) => (
  <PlatformContext value={platform}>{children}</PlatformContext>
);

/** Returns the device adapters that the entry point passed to `App`; see `native-platform.js`. */
export const usePlatform = () => use(PlatformContext);
