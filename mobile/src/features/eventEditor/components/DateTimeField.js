import { useState } from 'react';

import { SelectField } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatDateWithYear } from '../../../utils/dates';
import { resolveTimeZone } from '../../../utils/timeZones';
import { useTimeFormatter } from '../../../utils/useTimeFormatter';

/** Asks for a date and then a time in `timeZone`. `value` is in epoch milliseconds. */
export function DateTimeField({ label, value, timeZone, onChange, ...fieldProps }) {
  const { DateTimePicker } = useServices().pickers;
  const { formatTime } = useTimeFormatter(timeZone);
  const [pickerMode, setPickerMode] = useState(null);
  // A value that wraps does so after the date, not before "PM" or the zone's name.
  const timeText = formatTime(value).replaceAll(' ', '\u00a0');

  function handleConfirm(date) {
    onChange(date.getTime());
    setPickerMode(pickerMode === 'date' ? 'time' : null);
  }

  return (
    <>
      <SelectField
        label={label}
        value={`${formatDateWithYear(value, 'short', timeZone)}, ${timeText}`}
        hasChevron={false}
        onPress={() => setPickerMode('date')}
        {...fieldProps}
      />
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          title={pickerMode === 'date' ? `${label} on` : `${label} at`}
          value={new Date(value)}
          timeZone={resolveTimeZone(timeZone)}
          onConfirm={handleConfirm}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
