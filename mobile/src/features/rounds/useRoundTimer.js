import { getServerNow } from '../../api';
import { formatCountdown, SECOND_MS } from '../../utils/durations';
import { useNow } from '../../utils/useNow';

/** `remainingMs` is negative in overtime, when `text` counts up from "+00:00". */
export function getTimerState(round, now) {
  const isPaused = round.endsAt === null;
  const remainingMs = isPaused
    ? round.pausedRemainingSeconds * SECOND_MS
    : Date.parse(round.endsAt) - now;
  const isOvertime = remainingMs < 0;
  const text = `${isOvertime ? '+' : ''}${formatCountdown(Math.abs(remainingMs))}`;
  return { isPaused, isOvertime, remainingMs, text };
}

/** Follows the server's clock, so that every phone shows the same time, also offline. */
export function useRoundTimer(round) {
  useNow(SECOND_MS);
  return getTimerState(round, getServerNow());
}
