import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../../../components';
import { useTheme } from '../../../theme';
import { useServices } from '../../ServicesContext';

function AndroidPicker({ mode, value, timeZone, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { device } = useServices();
  const handleConfirm = useEffectEvent(date => onConfirm(date));
  const handleCancel = useEffectEvent(() => onCancel());
  // The library's component reopens its dialog on each render, which resets the user's choice.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: timeZone,
      is24Hour: device.uses24HourClock(),
      onValueChange: (event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      // The caller would otherwise keep this component mounted and never open the dialog again.
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({
  mode,
  title,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet visible title={title} onClose={onCancel}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={timeZone}
        themeVariant={theme.scheme}
        accentColor={theme.color.brand.text}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

/** @type {React.ComponentType<import('../../ServicesContext').DateTimePickerProps>} */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
