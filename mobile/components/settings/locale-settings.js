import { useTranslation } from 'react-i18next';

import SelectRow from './select-row';
import { LANGUAGES } from '../../constants/languages';
import { useFormatters } from '../../hooks/use-formatters';
import { usePreferencesStore } from '../../stores/preferences-store';
import { CALENDARS, getToday } from '../../utils/calendar';
import { CLOCKS } from '../../utils/clock';
import Card from '../ui/card';

const EXAMPLE_TIME = '08:00';
const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name, greeting }) => ({
  value: code,
  label: name,
  subtitle: greeting,
}));

const LocaleSettings = () => {
  const { t, i18n } = useTranslation();
  const { calendar, clock, formatDate, formatTime } = useFormatters();
  const { setLanguage, setCalendar, setClock } = usePreferencesStore();

  const calendarOptions = CALENDARS.map((value) => ({
    value,
    label: t(`settings.calendar.options.${value}`),
    subtitle: t('settings.calendar.example', { date: formatDate(getToday(), { calendar: value }) }),
  }));
  const clockOptions = CLOCKS.map((value) => ({
    value,
    label: t(`settings.clock.options.${value}`),
    subtitle: t('settings.clock.example', { time: formatTime(EXAMPLE_TIME, { clock: value }) }),
  }));

  return (
    <Card list>
      <SelectRow
        icon="language"
        tone="blue"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={setLanguage}
      />
      <SelectRow
        icon="calendar"
        tone="orange"
        title={t('settings.calendar.title')}
        options={calendarOptions}
        value={calendar}
        onChange={setCalendar}
      />
      <SelectRow
        icon="time"
        tone="violet"
        title={t('settings.clock.title')}
        options={clockOptions}
        value={clock}
        onChange={setClock}
      />
    </Card>
  );
};

export default LocaleSettings;
