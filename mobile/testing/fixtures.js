import { DAY_MS, HOUR_MS } from '../src/utils/durations';

let idCount = 0;

/** Returns a new UUID; the sequence is the same in every run. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns the ISO instant that is `offsetMs` after the current time. */
export function buildInstant(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildPage(items = [], overrides) {
  return { items, nextCursor: null, ...overrides };
}

export function buildPlayer(overrides) {
  return {
    id: buildId(),
    email: 'nova@example.com',
    emailConfirmed: true,
    role: 'player',
    displayName: 'NovaFinch',
    avatarUrl: null,
    favouriteGames: [],
    storeId: null,
    xp: 0,
    level: 1,
    createdAt: '2026-06-01T12:00:00Z',
    ...overrides,
  };
}

export function buildOrganizer(overrides) {
  return buildPlayer({
    email: 'owner@example.com',
    role: 'organizer',
    displayName: 'Morgan',
    storeId: buildId(),
    ...overrides,
  });
}

export function buildGame(overrides) {
  return {
    id: 'magic-the-gathering',
    name: 'Magic: The Gathering',
    category: 'tcg',
    isFeatured: true,
    ...overrides,
  };
}

export function buildStore(overrides) {
  return {
    id: buildId(),
    name: 'Sleeve & Shuffle',
    address: '1420 N Milwaukee Ave',
    lat: 41.9075,
    lng: -87.6722,
    hours: 'Daily 12:00–22:00',
    timeZone: 'America/Chicago',
    currency: 'USD',
    status: 'approved',
    isFollowed: false,
    ...overrides,
  };
}

/** A published event, in three days unless `startsAt` is given. */
export function buildEvent({
  store = buildStore(),
  game = buildGame(),
  startsAt = buildInstant(3 * DAY_MS),
  ...overrides
} = {}) {
  return {
    id: buildId(),
    storeId: store.id,
    gameId: game.id,
    seriesId: null,
    title: 'Modern Showdown',
    format: 'Modern, Swiss',
    description: 'Bring a 60-card deck.',
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 4 * HOUR_MS).toISOString(),
    capacity: 32,
    registeredCount: 0,
    waitlistCount: 0,
    checkedInCount: 0,
    guestCount: 0,
    laterOccurrenceCount: 0,
    laterRegistrationCount: 0,
    finalizedAt: null,
    feeCents: 1500,
    currency: store.currency,
    state: 'published',
    lat: store.lat,
    lng: store.lng,
    store: { id: store.id, name: store.name, address: store.address, timeZone: store.timeZone },
    game,
    ...overrides,
  };
}

/** An item of `GET /me/registrations`. */
export function buildRegistration({ event = buildEvent(), ...overrides } = {}) {
  const id = buildId();
  return {
    id,
    eventId: event.id,
    status: 'registered',
    waitlistPosition: null,
    checkInToken: id.replaceAll('-', ''),
    checkedInAt: null,
    event,
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: buildId(),
    type: 'waitlist_promoted',
    title: 'You got a seat',
    body: 'A spot opened in Modern Showdown.',
    eventId: buildId(),
    storeId: null,
    createdAt: buildInstant(),
    readAt: null,
    ...overrides,
  };
}
