import { useMemo } from 'react';

import { createTimeFormatter } from './timeFormatter';
import { useServices } from '../services/ServicesContext';

/** Time formatters for `timeZone` that follow the phone's 12/24-hour setting. */
export function useTimeFormatter(timeZone) {
  const uses24HourClock = useServices().device.uses24HourClock();
  return useMemo(
    () => createTimeFormatter({ timeZone, uses24HourClock }),
    [timeZone, uses24HourClock],
  );
}
