import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { initializeApp } from '../services/startup-service';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored state have loaded; true from then. */
export const useStartup = (platform) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isInitialized, setIsInitialized] = useState(false);
  // After a failure the app still works, with system fonts or signed out.
  const isReady = isInitialized && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    initializeApp(platform).finally(() => setIsInitialized(true));
  }, [platform]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
};
