import { formatCount } from '../../utils/numbers';

// A result is `{ scores, drawnGameCount }`, where `scores[index]` belongs to `players[index]` and is
// null until it is entered.

export const MAX_SCORE = 9999;
export const MAX_DRAWN_GAME_COUNT = 3;

/** @param source A `MatchDetail` or a `MatchReport`. */
export function toResult(source, players) {
  return {
    scores: players.map(
      player =>
        source.scores.find(({ registrationId }) => registrationId === player.registrationId)
          ?.score ?? null,
    ),
    drawnGameCount: source.drawnGameCount,
  };
}

/** @returns {import('../../api/schema').MatchResultUpdate} */
export function toResultBody({ scores, drawnGameCount }, players) {
  return {
    scores: players.map(({ registrationId }, index) => ({ registrationId, score: scores[index] })),
    drawnGameCount,
  };
}

/** Groups a match's `reports` into arrays of those that agree. */
export function groupReports(reports) {
  const groups = new Map();
  for (const report of reports) {
    const key = JSON.stringify([report.scores, report.drawnGameCount]);
    groups.set(key, [...(groups.get(key) ?? []), report]);
  }
  return [...groups.values()];
}

export function isResultValid({ scores, drawnGameCount }) {
  return (
    scores.every(score => score !== null && score <= MAX_SCORE) &&
    drawnGameCount <= MAX_DRAWN_GAME_COUNT
  );
}

/** Returns the winner's index, `'draw'` for a shared top score, or null for an incomplete result. */
export function getOutcome(result) {
  if (result.scores.includes(null)) {
    return null;
  }
  const topScore = Math.max(...result.scores);
  const winnerIndex = result.scores.indexOf(topScore);
  return winnerIndex === result.scores.lastIndexOf(topScore) ? winnerIndex : 'draw';
}

/** Lists the `scores` that give `outcome`, the most common first. */
export function getScoreOptions(scoringPreset, outcome, playerCount) {
  const isBestOfThree = scoringPreset === 'best_of_three';
  const winningPairs = isBestOfThree
    ? [
        [2, 0],
        [2, 1],
        [1, 0],
      ]
    : [[1, 0]];
  const drawnPairs = isBestOfThree
    ? [
        [1, 1],
        [0, 0],
      ]
    : [[0, 0]];
  return (outcome === 'draw' ? drawnPairs : winningPairs).map(([winnerScore, otherScore]) =>
    Array.from({ length: playerCount }, (_, index) =>
      index === outcome ? winnerScore : otherScore,
    ),
  );
}

/** "2–1", the higher score first. */
export function formatGameScore(scores) {
  return `${Math.max(...scores)}–${Math.min(...scores)}`;
}

/** "You won 2–1", "Quillon won" or "Draw 1–1, 1 drawn game". `names` align with the scores. */
export function formatResult(result, names, scoringPreset) {
  const outcome = getOutcome(result);
  const outcomeText = outcome === 'draw' ? 'Draw' : `${names[outcome]} won`;
  if (scoringPreset !== 'best_of_three') {
    return outcomeText;
  }
  const resultText = `${outcomeText} ${formatGameScore(result.scores)}`;
  return result.drawnGameCount > 0
    ? `${resultText}, ${formatCount(result.drawnGameCount, 'drawn game')}`
    : resultText;
}
