import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import { renderScreen } from '../../../../testing';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getLibraryProps = () =>
  Platform.select({ android: DateTimePickerAndroid.open, ios: SystemPicker }).mock.lastCall[0];

function renderPicker(props) {
  const value = new Date('2027-03-12T18:00:00Z');
  return renderScreen(() => <DateTimePicker mode="time" title="Start" value={value} {...props} />);
}

async function confirmDate(date) {
  act(() => getLibraryProps().onValueChange({}, date));
  if (Platform.OS === 'ios') {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('the picker shows times in the given zone', async () => {
  await renderPicker({ timeZone: 'America/New_York' });

  expect(getLibraryProps()).toMatchObject({ mode: 'time', timeZoneName: 'America/New_York' });
});

test('the confirmed date is reported once', async () => {
  const onConfirm = jest.fn();
  const date = new Date('2027-03-12T19:30:00Z');
  await renderPicker({ onConfirm });

  await confirmDate(date);

  expect(onConfirm.mock.calls).toEqual([[date]]);
});

if (Platform.OS === 'android') {
  test('a dialog that fails to open is reported as cancelled', async () => {
    const onCancel = jest.fn();
    await renderPicker({ onCancel });

    getLibraryProps().onError(new Error('E_NO_ACTIVITY'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
