import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '../stores/preferences-store';
import { createFormatters } from '../utils/formatters';

export const useFormatters = () => {
  const { t, i18n } = useTranslation();
  const calendar = usePreferencesStore((state) => state.calendar);
  const clock = usePreferencesStore((state) => state.clock);

  return useMemo(
    () => createFormatters({ t, language: i18n.language, calendar, clock }),
    [t, i18n.language, calendar, clock],
  );
};
