import { getErrorMessage } from '../../api';
import { getCheckInOpensAt, hasEventEnded } from '../../utils/eventWindows';

/**
 * `type` is `checked_in`, `not_verified`, `pending`, or an error code of the check-in route.
 *
 * @typedef {object} ScanResult
 * @property {string} type
 * @property {string} [registrationId]
 * @property {string} [displayName]
 * @property {string} [checkedInAt]
 * @property {string} [reason] Text for the user.
 */

/**
 * Judges a scan by the saved data, as the server would. `registration` is undefined when the saved
 * list does not have the token.
 *
 * @returns {ScanResult}
 */
export function evaluateScan(event, registration, scannedAt) {
  const player = { registrationId: registration?.id, displayName: registration?.displayName };
  if (registration?.status === 'checked_in') {
    return { type: 'already_checked_in', ...player, checkedInAt: registration.checkedInAt };
  }
  if (event.state === 'finalized') {
    return { type: 'event_finalized' };
  }
  if (event.state === 'draft' || event.state === 'cancelled') {
    return { type: 'event_not_active', reason: 'This event isn’t open for check-in.' };
  }
  if (registration?.status === 'waitlisted') {
    return { type: 'invalid_token', reason: `${registration.displayName} is on the waitlist.` };
  }
  if (new Date(scannedAt) < getCheckInOpensAt(event)) {
    return { type: 'check_in_not_open' };
  }
  if (hasEventEnded(event, new Date(scannedAt))) {
    return { type: 'check_in_closed' };
  }
  return registration
    ? { type: 'checked_in', ...player, checkedInAt: scannedAt }
    : { type: 'not_verified' };
}

/** Converts the server's `registration` or `error`. @returns {ScanResult} */
export function toScanResult({ registration, error }) {
  if (registration) {
    const { id, displayName, checkedInAt } = registration;
    return { type: 'checked_in', registrationId: id, displayName, checkedInAt };
  }
  const reason = error.code === 'invalid_token' ? error.details.reason : getErrorMessage(error);
  return { ...error.details, type: error.code, reason };
}
