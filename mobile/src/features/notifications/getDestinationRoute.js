function getPlayerRoute({ type, eventId, storeId }) {
  if (!eventId) {
    return storeId ? { name: 'StoreDetail', params: { storeId } } : null;
  }
  if (type === 'round_paired') {
    return { name: 'LiveRound', params: { eventId } };
  }
  if (type === 'results_published') {
    return { name: 'EventDetail', params: { eventId, tab: 'standings' } };
  }
  return { name: 'EventDetail', params: { eventId } };
}

function getOrganizerRoute({ eventId }) {
  return eventId ? { name: 'EventManagement', params: { eventId } } : null;
}

/**
 * Returns the route that shows the subject of a notification or a link, or `null` without one.
 *
 * @param {{ type?: string, eventId?: string, storeId?: string }} subject
 * @param {'player' | 'organizer'} role
 */
export function getDestinationRoute(subject, role) {
  return role === 'player' ? getPlayerRoute(subject) : getOrganizerRoute(subject);
}
