import { buildEvent, buildId } from './fixtures';

export function buildStanding(overrides) {
  return {
    registrationId: buildId(),
    userId: buildId(),
    displayName: 'Bramblejack',
    avatarUrl: null,
    isGuest: false,
    isDeleted: false,
    placement: 1,
    wins: null,
    losses: null,
    draws: null,
    xpAwarded: 60,
    ...overrides,
  };
}

export function buildHistoryEntry(overrides) {
  return {
    event: buildEvent({ state: 'finalized', startsAt: '2026-12-19T19:00:00Z' }),
    status: 'checked_in',
    placement: 2,
    xpAwarded: 240,
    playerCount: 20,
    ...overrides,
  };
}

export function buildProgress(overrides) {
  return {
    xp: 2140,
    level: 5,
    levelStartXp: 1600,
    nextLevelXp: 2500,
    eventCount: 12,
    bestPlacement: 2,
    homeStore: null,
    games: [],
    ...overrides,
  };
}

export function buildBadge(overrides) {
  return {
    id: 'first-tournament',
    name: 'First Tournament',
    description: 'Play in your first event.',
    criteria: 'event_count',
    progress: 1,
    target: 1,
    earnedAt: '2026-12-19T23:00:00Z',
    eventTitle: 'Modern Showdown',
    isSeen: true,
    ...overrides,
  };
}
