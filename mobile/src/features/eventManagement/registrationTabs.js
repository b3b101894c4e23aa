import { filterByStatus } from '../checkins/registrationList';

/**
 * Groups `registrations` into the list's tabs. The waitlist is in order and comes last in All.
 * Players in `retainedIds` stay among the absent ones, uncounted, after their check-in.
 */
export function createRegistrationTabs(registrations, event, retainedIds) {
  const seated = filterByStatus(registrations, 'registered', 'checked_in', 'no_show');
  const waitlist = filterByStatus(registrations, 'waitlisted').sort(
    (left, right) => left.waitlistPosition - right.waitlistPosition,
  );
  const tabs = [
    { value: 'all', label: 'All', registrations: [...seated, ...waitlist] },
    {
      value: 'absent',
      label: event.state === 'finalized' ? 'No-shows' : 'To arrive',
      registrations: seated.filter(
        ({ id, status }) => status !== 'checked_in' || retainedIds.includes(id),
      ),
      count: filterByStatus(seated, 'registered', 'no_show').length,
    },
    {
      value: 'checked_in',
      label: 'Checked in',
      registrations: filterByStatus(seated, 'checked_in'),
    },
  ];
  if (waitlist.length > 0) {
    tabs.push({ value: 'waitlist', label: 'Waitlist', registrations: waitlist });
  }
  return tabs.map(tab => ({ count: tab.registrations.length, ...tab }));
}
