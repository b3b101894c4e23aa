// Longer than a gap in detection from blur or glare, shorter than the time between two players.
export const CODE_ABSENCE_MS = 1500;

/**
 * The camera reports a code on every frame. The returned function accepts `code` only when it has
 * been out of view for `CODE_ABSENCE_MS`, however many codes share the frame.
 */
export function createRepeatFilter() {
  const lastSeenTimes = new Map();
  return function isNewCode(code, now) {
    const absenceMs = now - (lastSeenTimes.get(code) ?? -Infinity);
    lastSeenTimes.set(code, now);
    return absenceMs >= CODE_ABSENCE_MS;
  };
}
