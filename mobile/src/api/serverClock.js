import { SECOND_MS } from '../utils/durations';

const STORAGE_KEY = 'serverClockOffset';

// A smaller difference is network jitter, which would make countdowns jump.
const MIN_CORRECTION_MS = SECOND_MS;

let offsetMs = 0;
let offsetStorage = null;

/** Returns the device's time, corrected by the last known server offset, in epoch milliseconds. */
export function getServerNow() {
  return Date.now() + offsetMs;
}

/** Loads the offset of the previous launch from `storage`, and saves later corrections there. */
export async function restoreServerClock(storage) {
  offsetStorage = storage;
  offsetMs = Number(await storage.getItem(STORAGE_KEY));
}

/**
 * @param {string} serverTime A response's `X-Server-Time` header.
 * @param {number} sentAt The device's time when the request was sent.
 */
export function recordServerTime(serverTime, sentAt) {
  const roundTripMs = Date.now() - sentAt;
  const measuredOffsetMs = Math.round(Date.parse(serverTime) - sentAt - roundTripMs / 2);
  const correctionMs = Math.abs(measuredOffsetMs - offsetMs);
  // The measurement is only as exact as the round trip is short.
  if (correctionMs >= Math.max(MIN_CORRECTION_MS, roundTripMs)) {
    offsetMs = measuredOffsetMs;
    offsetStorage?.setItem(STORAGE_KEY, String(offsetMs));
  }
}
