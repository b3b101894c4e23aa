import { getCheckInOpensAt } from '../../utils/eventWindows';

function describeFailure(title, message) {
  return { tone: 'danger', icon: 'close-thick', title, message };
}

/**
 * Returns the user's view of `result`. `overline` goes above the title and `subtitle` below it.
 *
 * @param {import('./scanResults').ScanResult} result
 */
export function describeScanResult(result, event, { formatTime, formatDateTime }) {
  switch (result.type) {
    case 'checked_in':
      return {
        tone: 'success',
        icon: 'check-bold',
        overline: `Checked in at ${formatTime(result.checkedInAt)}`,
        title: result.displayName,
      };
    case 'already_checked_in':
      return {
        tone: 'warning',
        icon: 'history',
        title: 'Already checked in',
        subtitle: `${result.displayName ?? 'This player'} at ${formatTime(result.checkedInAt)}`,
        message: 'The first check-in still counts.',
      };
    case 'not_verified':
      return {
        tone: 'warning',
        icon: 'cloud-question-outline',
        title: 'Not verified yet',
        message: 'This pass isn’t in the saved list. We’ll check it when you’re back online.',
      };
    case 'invalid_token':
      return describeFailure(
        'Not valid for this event',
        result.reason ??
          `Ask the player to open their pass for ${event.title}, or find them by name.`,
      );
    case 'check_in_not_open':
      return describeFailure(
        'Too early to check in',
        `Check-in opens ${formatDateTime(getCheckInOpensAt(event))}.`,
      );
    case 'check_in_closed':
      return describeFailure(
        'Check-in has closed',
        `This event ended ${formatDateTime(event.endsAt)}. You can still admit them from the list.`,
      );
    case 'event_finalized':
      return describeFailure('Results are final', 'Reopen the event to check this player in.');
    default:
      return describeFailure('Not checked in', result.reason);
  }
}
