import { getDestinationRoute } from './getDestinationRoute';

const eventId = 'event-1';
const storeId = 'store-1';

test.each([
  ['player', 'reminder', { eventId }, { name: 'EventDetail', params: { eventId } }],
  [
    'player',
    'results_published',
    { eventId },
    { name: 'EventDetail', params: { eventId, tab: 'standings' } },
  ],
  ['player', 'round_paired', { eventId }, { name: 'LiveRound', params: { eventId } }],
  ['player', 'event_published', { storeId }, { name: 'StoreDetail', params: { storeId } }],
  ['organizer', 'event_cancelled', { eventId }, { name: 'EventManagement', params: { eventId } }],
  ['organizer', 'store_approved', { storeId }, null],
])('routes the %s’s %s notification', (role, type, ids, expected) => {
  expect(getDestinationRoute({ type, ...ids }, role)).toEqual(expected);
});
