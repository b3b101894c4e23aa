import { compareText, joinDetails, normalizeText } from '../../utils/text';

/** Sorts by name and sets `hasDuplicateName` on players who share one. */
export function prepareRegistrations(registrations) {
  const nameCounts = new Map();
  for (const { displayName } of registrations) {
    const name = normalizeText(displayName);
    nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
  }
  return registrations
    .map(registration => ({
      ...registration,
      hasDuplicateName: nameCounts.get(normalizeText(registration.displayName)) > 1,
    }))
    .sort((left, right) => compareText(left.displayName, right.displayName));
}

/** Shows players as checked in while their scan waits in the queue. */
export function applyQueuedScans(registrations, queuedScans) {
  const scansByRegistrationId = new Map(queuedScans.map(scan => [scan.registrationId, scan]));
  return registrations.map(registration => {
    const scan = scansByRegistrationId.get(registration.id);
    return scan && registration.status === 'registered'
      ? { ...registration, status: 'checked_in', checkedInAt: scan.scannedAt, queuedScan: scan }
      : registration;
  });
}

export function filterByStatus(registrations, ...statuses) {
  return registrations.filter(registration => statuses.includes(registration.status));
}

export function countAttendance(registrations) {
  return {
    checkedInCount: filterByStatus(registrations, 'checked_in').length,
    seatedCount: registrations.length - filterByStatus(registrations, 'waitlisted').length,
  };
}

/** Level and registration time, which distinguish players of the same name. */
export function describePlayer({ level, createdAt }, { formatDateTime }) {
  const levelText = level === null ? 'Guest' : `Level ${level}`;
  return joinDetails(levelText, `Joined ${formatDateTime(createdAt)}`);
}
