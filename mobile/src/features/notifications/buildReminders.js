import { formatDate } from '../../utils/dates';
import { HOUR_MS } from '../../utils/durations';
import { joinDetails } from '../../utils/text';
import { createTimeFormatter } from '../../utils/timeFormatter';

// iOS keeps at most 64 scheduled notifications for an app.
export const MAX_REMINDER_COUNT = 50;

const LEAD_HOURS_BY_PREFERENCE = { remind24h: 24, remind2h: 2 };

/** Names the start time, not the time left, because Android may deliver a reminder late. */
function formatReminderText({ startsAt, store }, uses24HourClock) {
  const { formatTime } = createTimeFormatter({ timeZone: store.timeZone, uses24HourClock });
  const weekday = formatDate(startsAt, 'weekdayLong', store.timeZone);
  return joinDetails(`Starts at ${formatTime(startsAt)} on ${weekday}`, store.name);
}

function buildReminder(event, leadHours, uses24HourClock) {
  const date = new Date(Date.parse(event.startsAt) - leadHours * HOUR_MS);
  return {
    // The id changes with the start time, so a moved event's earlier reminders are cancelled.
    id: `reminder:${event.id}:${leadHours}h:${date.getTime()}`,
    date,
    title: event.title,
    text: formatReminderText(event, uses24HourClock),
    data: { type: 'reminder', eventId: event.id },
  };
}

/** Returns the reminders of the events that start after `now`, soonest first, past ones included. */
export function buildReminders({ registrations, preferences, now, uses24HourClock }) {
  const enabledLeadHours = Object.entries(LEAD_HOURS_BY_PREFERENCE)
    .filter(([preference]) => preferences[preference])
    .map(([, leadHours]) => leadHours);

  return registrations
    .filter(registration => registration.status === 'registered')
    .map(registration => registration.event)
    .filter(event => event.state !== 'cancelled' && Date.parse(event.startsAt) > now)
    .flatMap(event =>
      enabledLeadHours.map(leadHours => buildReminder(event, leadHours, uses24HourClock)),
    )
    .sort((first, second) => first.date - second.date);
}
