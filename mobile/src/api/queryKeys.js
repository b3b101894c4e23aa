/**
 * Builds query keys. Live updates invalidate by these prefixes, and `queryCachePolicy.js` limits
 * the saved queries of each.
 */
export const queryKeys = {
  /** Anything about one event, such as `queryKeys.event(eventId, 'standings')`. */
  event: (eventId, ...parts) => ['events', eventId, ...parts],
  games: (...parts) => ['games', ...parts],
  /** The signed-in user's own data, such as `queryKeys.me('registrations')`. */
  me: (...parts) => ['me', ...parts],
  search: (...parts) => ['search', ...parts],
  stores: (...parts) => ['stores', ...parts],
};
