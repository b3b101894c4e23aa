const PERSONAL_PREFIX = 'player';
const PAYLOAD_PATTERN = /^([\w-]{1,36}):([\w-]{1,64})$/;

/** The text of a registration's QR code. */
export function buildCheckInPayload({ eventId, checkInToken }) {
  return `${eventId}:${checkInToken}`;
}

/** The text of a player's personal QR code, which adds them as a walk-in. */
export function buildPersonalPayload(token) {
  return `${PERSONAL_PREFIX}:${token}`;
}

/**
 * @returns {{type: 'check_in', eventId: string, token: string}
 *   | {type: 'personal', token: string}
 *   | {type: 'unknown'}}
 */
export function parseQrPayload(payload) {
  const match = PAYLOAD_PATTERN.exec(payload);
  if (!match) {
    return { type: 'unknown' };
  }
  const [, prefix, token] = match;
  return prefix === PERSONAL_PREFIX
    ? { type: 'personal', token }
    : { type: 'check_in', eventId: prefix, token };
}
