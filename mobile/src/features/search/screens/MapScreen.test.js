import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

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
import { setLocation } from '../searchSlice';

const LOCATION_BLOCKED = { permissions: { location: 'blocked' } };
const DUBLIN = { lat: 53.33, lng: -6.25 };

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
      actions: [setLocation({ position: DUBLIN, source: 'city', cityName: 'Dublin' })],
    });

    await screen.findByText('Modern Showdown');
    expect(api.getRequests('GET /location')).toHaveLength(1);
    await expectSearch(api, DUBLIN);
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
