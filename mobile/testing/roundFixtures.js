import { buildId, buildInstant } from './fixtures';
import { MINUTE_MS } from '../src/utils/durations';

// A player's registration id is their display name, which keeps the tests short.

export function buildRoundSettings(overrides) {
  return {
    pairingSystem: 'swiss',
    scoringPreset: 'best_of_three',
    roundCount: 3,
    roundDurationMinutes: 50,
    topCutSize: 0,
    ...overrides,
  };
}

export function buildStanding(displayName, overrides) {
  return {
    registrationId: displayName,
    displayName,
    pairingName: displayName,
    avatarUrl: null,
    rank: 1,
    isDropped: false,
    wins: 0,
    losses: 0,
    draws: 0,
    matchPoints: 0,
    opponentMatchWinRate: 0,
    gameWinRate: 0,
    opponentGameWinRate: 0,
    ...overrides,
  };
}

/** `{ Ana: 2, Ben: 1 }` as a `MatchResultUpdate`. */
export function buildResult(scoresByName, drawnGameCount = 0) {
  const scores = Object.entries(scoresByName).map(([registrationId, score]) => ({
    registrationId,
    score,
  }));
  return { scores, drawnGameCount };
}

export function buildMatch(overrides) {
  return {
    id: buildId(),
    roundNumber: 1,
    tableNumber: 1,
    registrationIds: ['Ana', 'Ben'],
    status: 'pending',
    reports: [],
    ...buildResult({}),
    ...overrides,
  };
}

/** `scoresByReporter` is such as `{ Ben: { Ana: 0, Ben: 2 } }`. */
export function buildReportedMatch(scoresByReporter, overrides) {
  const reports = Object.entries(scoresByReporter).map(([registrationId, scores]) => ({
    registrationId,
    ...buildResult(scores),
  }));
  return buildMatch({ status: 'reported', scores: reports[0].scores, reports, ...overrides });
}

export function buildRound({ roundNumber = 1, ...overrides } = {}) {
  return {
    roundNumber,
    stage: 'regular',
    title: `Round ${roundNumber} of 3`,
    endsAt: buildInstant(30 * MINUTE_MS),
    pausedRemainingSeconds: null,
    matches: [buildMatch()],
    ...overrides,
  };
}

export function buildRoundsOverview(overrides) {
  return {
    settings: buildRoundSettings(),
    suggestedRoundCount: 3,
    tiebreakers: ['opponentMatchWinRate', 'gameWinRate', 'opponentGameWinRate'],
    players: ['Ana', 'Ben', 'Cyd', 'Dov'].map((name, index) =>
      buildStanding(name, { rank: index + 1 }),
    ),
    myRegistrationId: null,
    rounds: [buildRound()],
    nextStage: 'regular',
    nextRoundTitle: 'Round 2 of 3',
    hasFilledResults: false,
    displayPath: '/tv/token',
    ...overrides,
  };
}
