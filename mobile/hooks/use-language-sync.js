import { useEffect } from 'react';

import { useIsOnline } from './use-is-online';
import { useMe, useUpdateMe } from './use-me';
import { usePreferencesStore } from '../stores/preferences-store';

/** Saves the device's language on the server, which writes SMS and push text in it. */
export const useLanguageSync = () => {
  const language = usePreferencesStore((state) => state.language);
  const serverLanguage = useMe().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    if (isOnline && language && serverLanguage && language !== serverLanguage) {
      updateMe({ language });
    }
  }, [isOnline, language, serverLanguage, updateMe]);
};
