import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import TimePickerSheet from '../components/date/time-picker-sheet';
import { buildTime, parseTime } from '../utils/clock';

// iOS has no is24Hour option; the locale decides, and this one shows digits only.
const IOS_24_HOUR_LOCALE = 'en-GB';

const convertToDate = (time) => {
  const { hour, minute } = parseTime(time);
  return new Date(2026, 0, 1, hour, minute);
};

const convertToTime = (date) => buildTime({ hour: date.getHours(), minute: date.getMinutes() });

const AndroidTimePicker = ({ visible, value, onConfirm, onClose }) => {
  const { t } = useTranslation();

  // The library's component would reset the dialog to `value` whenever its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: convertToDate(value),
      positiveButton: { label: t('format.timeField.confirm') },
      negativeButton: { label: t('format.timeField.cancel') },
      onValueChange: (event, date) => onConfirm(convertToTime(date)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    if (visible) openDialog();
  }, [visible]);

  return null;
};

const IosSpinner = ({ value, onChange }) => (
  <DateTimePicker
    mode="time"
    display="spinner"
    locale={IOS_24_HOUR_LOCALE}
    value={convertToDate(value)}
    onValueChange={(event, date) => onChange(convertToTime(date))}
    style={styles.spinner}
  />
);

const IosTimePicker = (props) => <TimePickerSheet Spinner={IosSpinner} {...props} />;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});

export default Platform.select({ android: AndroidTimePicker, ios: IosTimePicker });
