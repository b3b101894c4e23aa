import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * A check-in that the server has not accepted yet. It has a `token` when it was
 * scanned, and a `registrationId` when the saved list identifies the player.
 *
 * @typedef {object} Scan
 * @property {string} requestId Makes a retry return its original result.
 * @property {string} eventId
 * @property {string} eventTitle
 * @property {string} timeZone
 * @property {string} scannedAt
 * @property {boolean} wasSent The server may have the check-in, although no response arrived.
 * @property {string} [token]
 * @property {string} [registrationId]
 * @property {string} [displayName]
 * @property {{code: string, message: string, details: object}} [error] The server's rejection.
 */

const checkInQueueSlice = createSlice({
  name: 'checkInQueue',
  initialState: { scans: [] },
  reducers: {
    enqueueScan(state, { payload: scan }) {
      state.scans.push(scan);
    },
    removeScan(state, { payload: requestId }) {
      state.scans = state.scans.filter(scan => scan.requestId !== requestId);
    },
    /** Also moves the scan to the end, so that one which keeps failing blocks no other. */
    markScanSent(state, { payload: scan }) {
      const otherScans = state.scans.filter(({ requestId }) => requestId !== scan.requestId);
      state.scans = [...otherScans, { ...scan, wasSent: true }];
    },
    rejectScan(state, { payload: { requestId, error } }) {
      state.scans = state.scans.map(scan =>
        scan.requestId === requestId ? { ...scan, error } : scan,
      );
    },
    requeueLateScans(state, { payload: eventId }) {
      state.scans
        .filter(scan => scan.eventId === eventId && isLateScan(scan))
        .forEach(scan => delete scan.error);
    },
  },
});

export const checkInQueueReducer = checkInQueueSlice.reducer;
export const { enqueueScan, removeScan, markScanSent, rejectScan, requeueLateScans } =
  checkInQueueSlice.actions;

/** Tests whether `scan` reached the server after its event was finalized. */
export function isLateScan(scan) {
  return scan.error?.code === 'event_finalized';
}

function selectScans(state) {
  return state.checkInQueue.scans;
}

export const selectQueuedScans = createSelector(selectScans, scans =>
  scans.filter(scan => !scan.error),
);

export const selectRejectedScans = createSelector(selectScans, scans =>
  scans.filter(scan => scan.error),
);

export const selectQueuedEventScans = createSelector(
  [selectQueuedScans, (_state, eventId) => eventId],
  (scans, eventId) => scans.filter(scan => scan.eventId === eventId),
);

/** Counts the check-ins that exist only on this device and can still apply. */
export function selectQueuedScanCount(state) {
  return selectScans(state).filter(scan => !scan.error || isLateScan(scan)).length;
}

/** Counts the queued check-ins of expired sessions, which wait for their accounts to sign in. */
export function selectRetainedScanCount(state) {
  return Object.values(state.retainedSlices).reduce(
    (count, slices) => count + selectQueuedScanCount(slices),
    0,
  );
}
