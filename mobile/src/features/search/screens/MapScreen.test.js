import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { MapScreen } from './MapScreen';
import { DEFAULT_POSITION } from '../../../../dev/fakes/createFakeServices';
import {
  buildErrorResponse,
  buildEvent,
  buildGame,
  buildStore,
  renderScreen,
} from '../../../../testing';
import { buildSearchRoutes } from '../../../../testing/searchFixtures';
import { selectLocation, setLocation, updateFilters } from '../searchSlice';

const LOCATION_BLOCKED = { permissions: { location: 'blocked' } };
const DUBLIN = { lat: 53.33, lng: -6.25 };
const CHOSEN_CITY = { position: DUBLIN, source: 'city', cityName: 'Dublin' };
const LAST_FIX = { position: DEFAULT_POSITION, source: 'device' };

function renderMap({ events = [buildEvent()], routes, ...options } = {}) {
  return renderScreen(MapScreen, {
    routes: { ...buildSearchRoutes(events), ...routes },
    routeNames: ['ChooseCity', 'EventDetail', 'Filters'],
    ...options,
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

function expectSearch(api, query) {
  return waitFor(() =>
    expect(api.getRequests('GET /map/stores').at(-1)?.query).toMatchObject(query),
  );
}

function buildStoreEvents(count) {
  const store = buildStore();
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ store, title: `Draft ${index + 1}` }),
  );
}

beforeEach(() => jest.useFakeTimers());

describe('position', () => {
  test('searches 25 km around the device, with no date filter', async () => {
    const { api } = await renderMap();

    await expectSearch(api, { ...DEFAULT_POSITION, radiusKm: 25 });
    expect(api.getRequests('GET /events')[0].query.to).toBeUndefined();
  });

  test('uses the IP lookup without the location permission', async () => {
    const routes = { 'GET /location': { position: DUBLIN } };

    const { api } = await renderMap({ serviceOptions: LOCATION_BLOCKED, routes });

    await expectSearch(api, DUBLIN);
  });

  test('asks for a city when the IP lookup fails too', async () => {
    const { navigation } = await renderMap({ serviceOptions: LOCATION_BLOCKED });

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ChooseCity'));
  });

  test('keeps a chosen city instead of the IP lookup’s guess', async () => {
    const { api } = await renderMap({
      serviceOptions: LOCATION_BLOCKED,
      routes: { 'GET /location': { position: DEFAULT_POSITION } },
      actions: [setLocation(CHOSEN_CITY)],
    });

    await screen.findByText('Modern Showdown');
    expect(api.getRequests('GET /location')).toHaveLength(1);
    await expectSearch(api, DUBLIN);
  });

  test('keeps the last fix instead of the IP lookup’s guess when the device has none', async () => {
    const { api, store } = await renderMap({
      serviceOptions: { position: null },
      routes: { 'GET /location': { position: DUBLIN } },
      actions: [setLocation(LAST_FIX)],
    });

    await screen.findByText('Modern Showdown');
    expect(api.getRequests('GET /location')).toHaveLength(1);
    expect(selectLocation(store.getState())).toEqual(LAST_FIX);
  });

  test('asks for a city instead of using the last fix after the permission is revoked', async () => {
    const { navigation } = await renderMap({
      serviceOptions: LOCATION_BLOCKED,
      actions: [setLocation(LAST_FIX)],
    });

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ChooseCity'));
  });

  describe('after searching away from a chosen city', () => {
    async function renderSearchedArea() {
      const environment = await renderMap({
        serviceOptions: LOCATION_BLOCKED,
        actions: [setLocation(CHOSEN_CITY)],
      });
      await screen.findByText('1 event within 25 km');
      act(() => environment.services.controls.moveMap({ center: { lat: 50, lng: 0 }, zoom: 14 }));
      await pressButton('Search this area');
      return environment;
    }

    test('a new city replaces the searched area', async () => {
      const { api, store } = await renderSearchedArea();
      await pressButton('Location: Dublin');

      act(() => store.dispatch(setLocation({ ...CHOSEN_CITY, position: DEFAULT_POSITION })));

      await expectSearch(api, DEFAULT_POSITION);
    });

    test('the location button returns to the city without asking for it again', async () => {
      const { api, navigation } = await renderSearchedArea();

      await pressButton('Go to my location');

      await expectSearch(api, DUBLIN);
      expect(api.getRequests('GET /location')).toHaveLength(2);
      expect(navigation.getCurrentRoute().name).not.toBe('ChooseCity');
    });
  });

  test('searches the area that the player pans to', async () => {
    const { api, services } = await renderMap();
    await screen.findByText('1 event within 25 km');
    act(() => services.controls.moveMap({ center: DUBLIN, zoom: 14 }));

    await pressButton('Search this area');

    await expectSearch(api, { lat: expect.closeTo(DUBLIN.lat), lng: expect.closeTo(DUBLIN.lng) });
  });
});

describe('results', () => {
  test('a row opens its event', async () => {
    const event = buildEvent();
    const { navigation } = await renderMap({ events: [event] });

    await pressButton(/Modern Showdown/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: event.id },
    });
  });

  test('a pin shows the cards of its store’s events', async () => {
    await renderMap({ events: buildStoreEvents(2) });

    await pressButton('Sleeve & Shuffle, 2 events');

    expect(await screen.findByText('1 of 2 events')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 events')).toBeOnTheScreen();
  });

  test('a busy store lists three events and counts the rest', async () => {
    await renderMap({ events: buildStoreEvents(5) });

    expect(await screen.findByText('2 more at this store')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Draft/)).toHaveLength(3);
  });

  test('the count row opens the store’s cards at the fourth event', async () => {
    await renderMap({ events: buildStoreEvents(5) });

    await pressButton(/2 more at this store/);

    expect(
      within(await screen.findByTestId('store-events')).getByText('Draft 4'),
    ).toBeOnTheScreen();
  });

  test('the search field sends its trimmed text', async () => {
    const { api } = await renderMap();

    await userEvent.type(screen.getByRole('searchbox'), ' catan ');

    await expectSearch(api, { searchText: 'catan' });
  });

  test('an empty search offers a wider radius', async () => {
    const { api } = await renderMap({ events: [] });
    await screen.findByText('No events match – widen distance or dates.');

    await pressButton('Widen to 50 km');

    await expectSearch(api, { radiusKm: 50 });
  });

  test('a rejected search shows the server’s message', async () => {
    const message = 'Too many searches.';

    await renderMap({ routes: { 'GET /events': buildErrorResponse(429, { message }) } });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a failed request for the pins offers a retry above the rows', async () => {
    await renderMap({ routes: { 'GET /map/stores': buildErrorResponse(500) } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Finding events…')).not.toBeOnTheScreen();
  });
});

describe('two stores at the same position', () => {
  const MARKER_NAME = '2 events at 2 stores';

  function renderColocatedStores() {
    const store = buildStore({ name: 'Hex & Harbour' });
    return renderMap({ events: [buildEvent(), buildEvent({ store, title: 'Harbour Cup' })] });
  }

  test('share one marker at the maximum zoom', async () => {
    const { services } = await renderColocatedStores();
    await screen.findByText('2 events within 25 km');
    const { lat, lng } = buildStore();

    act(() => services.controls.moveMap({ center: { lat, lng }, zoom: 22 }));

    expect(screen.getByRole('button', { name: MARKER_NAME })).toBeOnTheScreen();
  });

  test('are listed by their marker, and the chosen one shows its cards', async () => {
    await renderColocatedStores();
    await pressButton(MARKER_NAME);

    await pressButton(/^Hex & Harbour/);

    expect(
      within(await screen.findByTestId('store-events')).getByText('Harbour Cup'),
    ).toBeOnTheScreen();
  });

  test('have no shared marker under the chosen one’s pin', async () => {
    await renderColocatedStores();
    await pressButton(MARKER_NAME);

    await pressButton(/^Hex & Harbour/);

    expect(screen.queryByRole('button', { name: MARKER_NAME })).not.toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a saved custom range that has passed no longer applies', async () => {
    const customDays = { firstDay: '2020-01-01', lastDay: '2020-01-02' };

    const { api } = await renderMap({
      actions: [updateFilters({ dateRange: 'custom', customDays })],
    });

    await screen.findByText('Modern Showdown');
    expect(screen.getByRole('button', { name: 'Dates: Any date' })).toBeOnTheScreen();
    expect(api.getRequests('GET /events')[0].query.to).toBeUndefined();
  });

  test('a selected category is the first category chip', async () => {
    await renderMap();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Miniatures' }));

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Miniatures/);
  });

  test('an empty search names every filter that applies', async () => {
    const filters = { categories: ['tcg'], gameIds: ['catan'], dateRange: 'today' };

    await renderMap({ events: [], actions: [updateFilters(filters)] });

    expect(
      await screen.findByText('Nothing for that game in Trading card within 25 km today.'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['lowering the sheet', /Nearest/],
  ['opening an event', /Modern Showdown/],
])('%s closes the search field’s keyboard', async (description, buttonName) => {
  await renderMap();
  await userEvent.type(screen.getByRole('searchbox'), 'modern', { skipBlur: true });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(buttonName);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('offline, a filter runs over the saved events', async () => {
  const boardEvent = buildEvent({ title: 'Harbour Cup', game: buildGame({ category: 'board' }) });
  const { setOnline } = await renderMap({ events: [buildEvent(), boardEvent] });
  await screen.findByText('Harbour Cup');
  await setOnline(false);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Board game' }));

  expect(await screen.findByText('1 saved event within 25 km')).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Cup')).toBeOnTheScreen();
  expect(screen.queryByText('Modern Showdown')).not.toBeOnTheScreen();
});
