import { enqueueScan, isLateScan, removeScan, selectQueuedEventScans } from './checkInQueueSlice';
import { sendScan } from './checkInSync';
import { evaluateScan, toScanResult } from './scanResults';
import { getServerNow } from '../../api';
import { createRandomId } from '../../utils/randomId';

// On a slow network the saved list answers after this long, so that the counter does not stall.
export const SERVER_RESPONSE_TIMEOUT_MS = 800;

const QUEUED_RESULT_TYPES = ['checked_in', 'not_verified'];
const STORAGE_FAILURE = {
  type: 'storage_failed',
  reason: 'This phone couldn’t save the check-in. Free up some storage and try again.',
};

function createScan({ event, registration, token }) {
  return {
    requestId: createRandomId(),
    eventId: event.id,
    eventTitle: event.title,
    timeZone: event.store.timeZone,
    scannedAt: new Date(getServerNow()).toISOString(),
    token,
    registrationId: registration?.id,
    displayName: registration?.displayName,
  };
}

function isAlreadyQueued(store, scan) {
  const getPlayerKey = ({ registrationId, token }) => registrationId ?? token;
  return selectQueuedEventScans(store.getState(), scan.eventId).some(
    queuedScan => getPlayerKey(queuedScan) === getPlayerKey(scan),
  );
}

/** Resolves to whether `scan` reached the device's storage. */
async function saveScan({ store, persistor }, scan) {
  store.dispatch(enqueueScan(scan));
  try {
    await persistor.flush();
    return true;
  } catch {
    store.dispatch(removeScan(scan.requestId));
    return false;
  }
}

/** Resolves to the value of `promise`, or to null after `timeoutMs`. */
function resolveWithin(promise, timeoutMs) {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve).finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Checks in the owner of `token`, or `registration` by name, with or without a network.
 *
 * @param {(result: import('./scanResults').ScanResult) => void} onResult Called a second time when
 * a slow response contradicts the saved list.
 */
export async function submitScan(runtime, { isServerReachable, ...target }, onResult) {
  const scan = { ...createScan(target), wasSent: isServerReachable };
  const localResult = evaluateScan(target.event, target.registration, scan.scannedAt);
  if (isAlreadyQueued(runtime.store, scan)) {
    onResult(localResult);
    return;
  }

  // The saved list can be stale, so the server is also asked about a scan that the list rejects.
  const request = isServerReachable ? sendScan(runtime, scan) : Promise.resolve(null);
  if (QUEUED_RESULT_TYPES.includes(localResult.type) && !(await saveScan(runtime, scan))) {
    const decision = await request;
    onResult(decision ? toScanResult(decision) : STORAGE_FAILURE);
    return;
  }

  const timelyDecision = await resolveWithin(request, SERVER_RESPONSE_TIMEOUT_MS);
  if (timelyDecision) {
    // The organizer sees this rejection now, so only one that Reopen can still apply is kept.
    if (!isLateScan(timelyDecision)) {
      runtime.store.dispatch(removeScan(scan.requestId));
    }
    onResult(toScanResult(timelyDecision));
    return;
  }

  onResult(localResult);
  const delayedDecision = await request;
  if (delayedDecision && toScanResult(delayedDecision).type !== localResult.type) {
    onResult(toScanResult(delayedDecision));
  }
}
