import {
  buildEvent,
  buildId,
  buildInstant,
  buildOrganizer,
  buildPage,
  buildRegistration,
} from './fixtures';
import { renderScreen } from './renderScreen';
import { useCheckInQueueSync } from '../src/features/checkins/useCheckInQueueSync';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/durations';

/** An event that starts in an hour, so its check-in is open. */
export function buildOpenEvent(overrides) {
  return buildEvent({ startsAt: buildInstant(HOUR_MS), finalizedAt: null, ...overrides });
}

/** An item of `GET /events/{id}/registrations`. */
export function buildOrganizerRegistration(overrides) {
  const { event, ...registration } = buildRegistration();
  return {
    ...registration,
    userId: buildId(),
    displayName: 'NovaFinch',
    avatarUrl: null,
    level: 1,
    createdAt: buildInstant(-DAY_MS),
    isWalkIn: false,
    feePaid: false,
    ...overrides,
  };
}

export function buildCheckedInRegistration(overrides) {
  return buildOrganizerRegistration({
    ...overrides,
    status: 'checked_in',
    checkedInAt: buildInstant(-MINUTE_MS),
  });
}

/** Returns `playerCount` results of `buildPlayerRegistration`, named "Player 1" and so on. */
export function buildNumberedPlayers(playerCount, buildPlayerRegistration) {
  return Array.from({ length: playerCount }, (_, index) =>
    buildPlayerRegistration({ displayName: `Player ${index + 1}` }),
  );
}

/** Renders an organizer's `Screen` for `event`, with the queue sync that the navigator runs. */
export function renderEventScreen(Screen, { event, registrations, routes, params, ...options }) {
  function SyncedScreen(props) {
    useCheckInQueueSync();
    return <Screen {...props} />;
  }

  return renderScreen(SyncedScreen, {
    user: buildOrganizer({ storeId: event.storeId }),
    params: { eventId: event.id, ...params },
    routes: {
      'GET /events/:id': event,
      'GET /events/:id/registrations': buildPage(registrations),
      ...routes,
    },
    ...options,
  });
}
