import { buildCriteria } from './criteria';
import { filterEvents, mergeSearches, summarizeStores } from './savedEvents';
import { DEFAULT_FILTERS } from './searchSlice';
import { buildEvent, buildGame, buildStore } from '../../../testing';

const CENTER = { lat: 41.9, lng: -87.7 };
const SUNDAY = '2027-01-17';
const CATAN = buildGame({ id: 'catan', name: 'Catan', category: 'board' });

function createCriteria({ center = CENTER, searchText = '', ...filters } = {}) {
  return buildCriteria({
    center,
    filters: { ...DEFAULT_FILTERS, ...filters },
    searchText,
    today: SUNDAY,
  });
}

const buildStoreAt = distanceKm => buildStore({ ...CENTER, lat: CENTER.lat + distanceKm / 111.2 });
const getJanuaryNoon = day => new Date(2027, 0, day, 12).toISOString();

describe('filterEvents', () => {
  test('leaves out an event beyond the radius', () => {
    const [near, far] = [3, 40].map(distanceKm => buildEvent({ store: buildStoreAt(distanceKm) }));

    expect(filterEvents([far, near], createCriteria())).toEqual([near]);
  });

  test('orders by distance, then start time', () => {
    const store = buildStoreAt(1);
    const nearEarly = buildEvent({ store, startsAt: getJanuaryNoon(20) });
    const nearLate = buildEvent({ store, startsAt: getJanuaryNoon(21) });
    const far = buildEvent({ store: buildStoreAt(2), startsAt: getJanuaryNoon(19) });

    expect(filterEvents([far, nearLate, nearEarly], createCriteria())).toEqual([
      nearEarly,
      nearLate,
      far,
    ]);
  });

  test('lists a Saturday-to-Sunday event, and not Monday’s, for Today on Sunday', () => {
    const weekend = buildEvent({ startsAt: getJanuaryNoon(16), endsAt: getJanuaryNoon(17) });
    const monday = buildEvent({ startsAt: getJanuaryNoon(18) });

    expect(filterEvents([weekend, monday], createCriteria({ dateRange: 'today' }))).toEqual([
      weekend,
    ]);
  });

  test('lists a store across the antimeridian', () => {
    const event = buildEvent({ store: buildStore({ lat: -16.8, lng: -179.95 }) });

    expect(filterEvents([event], createCriteria({ center: { lat: -16.8, lng: 179.95 } }))).toEqual([
      event,
    ]);
  });

  test.each([{ categories: ['board'] }, { gameIds: ['catan'] }, { searchText: 'ZOES cafe' }])(
    'applies %j',
    filters => {
      const match = buildEvent({ game: CATAN, store: buildStore({ name: 'Zoë’s Café' }) });

      expect(filterEvents([buildEvent(), match], createCriteria(filters))).toEqual([match]);
    },
  );
});

describe('mergeSearches', () => {
  const buildSearch = (events, criteria = createCriteria()) => ({
    events,
    criteria,
    isComplete: true,
  });

  test('keeps the newest copy of an event', () => {
    const event = buildEvent();
    const updated = { ...event, registeredCount: 5 };

    expect(mergeSearches([buildSearch([event]), buildSearch([updated])])).toEqual([updated]);
  });

  test('drops an event that a later search should have returned', () => {
    expect(mergeSearches([buildSearch([buildEvent()]), buildSearch([])])).toEqual([]);
  });

  test('keeps an event outside the filters of a later search', () => {
    const event = buildEvent();
    const boardSearch = buildSearch([], createCriteria({ categories: ['board'] }));

    expect(mergeSearches([buildSearch([event]), boardSearch])).toEqual([event]);
  });

  test('keeps an event beyond the per-store limit of a later search', () => {
    const store = buildStore();
    const [first, second] = [20, 21].map(day =>
      buildEvent({ store, startsAt: getJanuaryNoon(day) }),
    );
    const limitedSearch = buildSearch([first], { ...createCriteria(), perStoreLimit: 1 });

    expect(mergeSearches([buildSearch([first, second]), limitedSearch])).toContain(second);
  });
});

test('summarizeStores counts a store’s events and takes the category of the first', () => {
  const store = buildStore();

  expect(
    summarizeStores([buildEvent({ store, game: CATAN }), buildEvent({ store })]),
  ).toMatchObject([{ storeId: store.id, eventCount: 2, category: 'board' }]);
});
