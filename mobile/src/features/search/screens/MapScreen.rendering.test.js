import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent } from '@testing-library/react-native';

import { MapScreen } from './MapScreen';
import { DEFAULT_POSITION } from '../../../../dev/fakes/createFakeServices';
import { buildEvent, buildPage, buildStore, renderScreen } from '../../../../testing';
import { buildSearchRoutes } from '../../../../testing/searchFixtures';
import { queryKeys } from '../../../api';
import { buildCriteria } from '../criteria';
import { DEFAULT_FILTERS, setLocation } from '../searchSlice';

// Each call of `FlashList` is one render of the Nearest list.
jest.mock('@shopify/flash-list', () => {
  const { FlashList: ActualList } = jest.requireActual('@shopify/flash-list');
  return { FlashList: jest.fn(props => <ActualList {...props} />) };
});

async function renderLoadedMap(events = [buildEvent()]) {
  const environment = await renderScreen(MapScreen, { routes: buildSearchRoutes(events) });
  await screen.findByText(/within 25 km/);
  await screen.findAllByText('Modern Showdown');
  FlashList.mockClear();
  return environment;
}

beforeEach(() => jest.useFakeTimers());

test('the first render lists the saved events', async () => {
  const event = buildEvent();
  const criteria = buildCriteria({
    center: DEFAULT_POSITION,
    filters: DEFAULT_FILTERS,
    searchText: '',
  });
  const withholdResponse = () => new Promise(() => {});
  FlashList.mockClear();

  await renderScreen(MapScreen, {
    routes: { 'GET /events': withholdResponse, 'GET /map/stores': withholdResponse },
    actions: [setLocation({ position: DEFAULT_POSITION, source: 'device' })],
    queryData: [
      [queryKeys.search('events', criteria), { pages: [buildPage([event])], pageParams: [null] }],
    ],
  });

  const [firstProps] = FlashList.mock.calls[0];
  expect(firstProps.data).toMatchObject([{ event }]);
  expect(screen.getByRole('button', { name: 'Sleeve & Shuffle, 1 event' })).toBeOnTheScreen();
});

test('moving the sheet does not render the list', async () => {
  await renderLoadedMap();

  await userEvent.press(screen.getByRole('button', { name: /Nearest/ }));

  expect(screen.getByRole('button', { name: /Nearest/ })).toBeExpanded();
  expect(FlashList).not.toHaveBeenCalled();
});

test('selecting a pin does not render the list', async () => {
  await renderLoadedMap();

  await userEvent.press(screen.getByRole('button', { name: 'Sleeve & Shuffle, 1 event' }));

  expect(await screen.findByText('1 of 1 event')).toBeOnTheScreen();
  expect(FlashList).not.toHaveBeenCalled();
});

test('panning the map does not render the list', async () => {
  const { services } = await renderLoadedMap();

  act(() => services.controls.moveMap({ center: { lat: 42.5, lng: -88 } }));

  expect(screen.getByText('Search this area')).toBeOnTheScreen();
  expect(FlashList).not.toHaveBeenCalled();
});

test('350 stores mount at most 100 markers at every zoom', async () => {
  const events = Array.from({ length: 350 }, (_, index) =>
    buildEvent({
      store: buildStore({
        lat: DEFAULT_POSITION.lat + (Math.floor(index / 14) - 12) * 0.005,
        lng: DEFAULT_POSITION.lng + ((index % 14) - 7) * 0.007,
      }),
    }),
  );
  const { services } = await renderLoadedMap(events);

  const markerCounts = [8, 10, 11, 12, 12.5, 13, 13.5, 14, 16].map(zoom => {
    act(() => services.controls.moveMap({ center: DEFAULT_POSITION, zoom }));
    return screen.getAllByTestId('map-marker').length;
  });

  expect(Math.max(...markerCounts)).toBeGreaterThan(50);
  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
});
