import {
  markScanSent,
  rejectScan,
  removeScan,
  selectQueuedEventScans,
  selectQueuedScans,
} from './checkInQueueSlice';
import { createCheckIn, getEventRegistrationsOptions } from './queries';
import { invalidateEventQueries } from '../eventManagement/useEventMutation';

// Any other failure, an expired session included, leaves the scan in the queue.
const REJECTION_STATUSES = [403, 404, 409, 422];

// The scanner and the background sync can send the same scan at once; they share one request.
const activeRequests = new Map();

function isRejection(error) {
  // A response without the API's error body comes from a proxy or a Wi-Fi login page.
  return REJECTION_STATUSES.includes(error.status) && error.hasErrorBody;
}

async function completeScan({ apiClient, queryClient, store }, scan, changes) {
  const { queryKey } = getEventRegistrationsOptions(apiClient, scan.eventId);
  // A list request from before the check-in would show the player as absent again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, registrations =>
    registrations?.map(registration =>
      registration.id === changes.id ? { ...registration, ...changes } : registration,
    ),
  );
  store.dispatch(removeScan(scan.requestId));
}

async function requestCheckIn(runtime, scan) {
  const { apiClient, queryClient, store } = runtime;
  const { registration, error } = await createCheckIn(apiClient, scan).then(
    result => ({ registration: result }),
    cause => ({ error: cause }),
  );

  if (registration) {
    await completeScan(runtime, scan, registration);
  } else if (error.code === 'already_checked_in') {
    const { registrationId: id, checkedInAt } = error.details;
    await completeScan(runtime, scan, { id, status: 'checked_in', checkedInAt });
  } else if (isRejection(error)) {
    const { code, message, details } = error;
    store.dispatch(rejectScan({ requestId: scan.requestId, error: { code, message, details } }));
  } else {
    return null;
  }

  if (selectQueuedEventScans(store.getState(), scan.eventId).length === 0) {
    invalidateEventQueries(queryClient, scan.eventId);
  }
  return { registration, error };
}

/**
 * Sends `scan` and applies the server's decision to the queue and the saved list.
 *
 * @returns {Promise<{registration?: object, error?: object} | null>} Null without a decision.
 */
export function sendScan(runtime, scan) {
  const { requestId } = scan;
  if (!activeRequests.has(requestId)) {
    const request = requestCheckIn(runtime, scan).finally(() => activeRequests.delete(requestId));
    activeRequests.set(requestId, request);
  }
  return activeRequests.get(requestId);
}

/** Sends the queued scans until none is left or one gets no decision. Any order is correct. */
export async function syncCheckInQueue(runtime) {
  const [scan] = selectQueuedScans(runtime.store.getState());
  if (!scan) {
    return;
  }
  runtime.store.dispatch(markScanSent(scan));
  if (await sendScan(runtime, scan)) {
    await syncCheckInQueue(runtime);
  }
}

/** Removes a player's queued scan. Resolves to whether the server may have their check-in. */
export async function cancelQueuedScan(runtime, registrationId) {
  const scan = selectQueuedScans(runtime.store.getState()).find(
    queuedScan => queuedScan.registrationId === registrationId,
  );
  if (!scan) {
    return true;
  }
  if (scan.wasSent) {
    // Joins a request in progress, which could otherwise arrive after the undo.
    await sendScan(runtime, scan);
  }
  runtime.store.dispatch(removeScan(scan.requestId));
  return scan.wasSent;
}
