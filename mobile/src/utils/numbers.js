const numberFormat = new Intl.NumberFormat('en-US');
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "2,140". */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** "1st", "2nd", "11th". Hermes has no Intl.PluralRules. */
export function formatOrdinal(value) {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th');
  return `${formatNumber(value)}${suffix}`;
}

/** Selects the word form for `count`, without the number. */
export function selectPlural(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

/** "1 player" or "24 players". */
export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${selectPlural(count, singular, plural)}`;
}

/** "4–1–0", or null when the result has no recorded match. */
export function formatRecord({ wins, losses, draws }) {
  const counts = [wins, losses, draws].map(count => count ?? 0);
  return counts.some(count => count > 0) ? counts.join('–') : null;
}

/** Formats a `rate` between 0 and 1 as "61.6%". */
export function formatPercent(rate) {
  return `${(rate * 100).toFixed(1)}%`;
}
