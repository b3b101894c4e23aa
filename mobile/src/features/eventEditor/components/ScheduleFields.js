import { useController } from 'react-hook-form';

import { DateTimeField } from './DateTimeField';
import { FieldRow } from '../../../components';
import { moveSchedule } from '../schedule';

export function ScheduleFields({ control, timeZone, hasStarted }) {
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });

  function changeStart(startsAt) {
    const schedule = { startsAt: start.field.value, endsAt: end.field.value };
    start.field.onChange(startsAt);
    end.field.onChange(moveSchedule(schedule, startsAt).endsAt);
  }

  return (
    <FieldRow>
      <DateTimeField
        label="Starts"
        disabled={hasStarted}
        hint={hasStarted ? 'Already started' : undefined}
        timeZone={timeZone}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <DateTimeField
        label="Ends"
        timeZone={timeZone}
        value={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </FieldRow>
  );
}
