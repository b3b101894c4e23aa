import { formatNumber, formatPercent } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

/** Keyed by the API's `Tiebreaker`, which names a field of `RoundStanding`. */
export const TIEBREAKERS = {
  opponentMatchWinRate: {
    abbreviation: 'OMW',
    name: 'Opponents’ match wins',
    description: 'How often your opponents won their matches. Tougher opponents rank you higher.',
    formatValue: formatPercent,
  },
  opponentOpponentMatchWinRate: {
    abbreviation: 'OOMW',
    name: 'Their opponents’ match wins',
    description: 'How tough your opponents’ own opponents were.',
    formatValue: formatPercent,
  },
  gameWinRate: {
    abbreviation: 'GW',
    name: 'Your game wins',
    description: 'How often you won single games. A 2–0 is worth more than a 2–1.',
    formatValue: formatPercent,
  },
  opponentGameWinRate: {
    abbreviation: 'OGW',
    name: 'Opponents’ game wins',
    description: 'How often your opponents won single games.',
    formatValue: formatPercent,
  },
  victoryPoints: {
    abbreviation: 'VP',
    name: 'Victory points',
    description: 'Your scores from every round, added up.',
    formatValue: formatNumber,
  },
  victoryPointShare: {
    abbreviation: 'Share',
    name: 'Share of the table',
    description: 'Your part of all the points scored at each of your tables, added up.',
    formatValue: formatPercent,
  },
};

/** "OMW 61.6% · GW 70.0%". A no-break space keeps each value beside its label. */
export function formatTiebreakers(player, tiebreakerNames) {
  return joinDetails(
    ...tiebreakerNames.map(name => {
      const { abbreviation, formatValue } = TIEBREAKERS[name];
      return `${abbreviation}\u00a0${formatValue(player[name])}`;
    }),
  );
}
