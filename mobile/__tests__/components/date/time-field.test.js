import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import TimeField from '../../../components/date/time-field';
import TimePicker from '../../../platform/time-picker';
import { createFakePlatform } from '../../support/fake-platform';
import { getButton } from '../../support/interactions';
import { renderScreen } from '../../support/render-screen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open;

const nativePicker = Platform.select({
  android: {
    getValue: () => openDialog.mock.lastCall[0].value,
    confirm: (user, date) => act(async () => openDialog.mock.lastCall[0].onValueChange({}, date)),
    dismiss: () => act(async () => openDialog.mock.lastCall[0].onDismiss()),
  },
  ios: {
    getValue: () => screen.UNSAFE_getByType(DateTimePicker).props.value,
    confirm: (user, date) => {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      return user.press(getButton('Set time'));
    },
    dismiss: (user) => user.press(getButton('Close')),
  },
});

const onChange = jest.fn();

const renderTimeField = () =>
  renderScreen(() => <TimeField label="From" value="08:00" onChange={onChange} />, {
    platform: { ...createFakePlatform(), TimePicker },
  });

const openPicker = async () => {
  const { user } = await renderTimeField();
  await user.press(getButton('From'));
  return user;
};

it('shows the time on both clocks', async () => {
  await renderTimeField();

  expect(screen.getByText('08:00')).toBeOnTheScreen();
  expect(screen.getByText('2:00 morning, local')).toBeOnTheScreen();
});

it('opens the native picker at its value', async () => {
  await openPicker();

  expect(nativePicker.getValue().toTimeString()).toMatch(/^08:00/);
});

it('reports the time confirmed in the native picker', async () => {
  const user = await openPicker();

  await nativePicker.confirm(user, new Date(2026, 0, 1, 17, 5));

  expect(onChange).toHaveBeenCalledWith('17:05');
});

it('reports nothing when the native picker is dismissed', async () => {
  const user = await openPicker();

  await nativePicker.dismiss(user);

  expect(onChange).not.toHaveBeenCalled();
});
