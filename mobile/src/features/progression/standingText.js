import { formatCount, formatNumber, formatOrdinal, formatRecord } from '../../utils/numbers';

export function formatXpGain(xp) {
  return `+${formatNumber(xp)} XP`;
}

/** Returns what a screen reader says for a standing: "2nd, Quillon, 4 wins, 1 loss, 0 draws, +280 XP". */
export function describeStanding(standing) {
  const { placement, displayName, wins, losses, draws, isGuest, xpAwarded } = standing;
  const record = formatRecord(standing)
    ? [
        formatCount(wins ?? 0, 'win'),
        formatCount(losses ?? 0, 'loss', 'losses'),
        formatCount(draws ?? 0, 'draw'),
      ]
    : [];
  return [
    formatOrdinal(placement),
    displayName,
    ...record,
    isGuest ? 'guest' : formatXpGain(xpAwarded),
  ].join(', ');
}
