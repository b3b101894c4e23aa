import { screen, userEvent } from '@testing-library/react-native';

import { FiltersScreen } from './FiltersScreen';
import { DEFAULT_POSITION } from '../../../../dev/fakes/createFakeServices';
import { buildGame, buildPage, renderScreen } from '../../../../testing';
import { DEFAULT_FILTERS, selectFilters, setLocation, updateFilters } from '../searchSlice';

async function renderFilters(filters = {}) {
  const environment = await renderScreen(FiltersScreen, {
    routes: {
      'GET /games': buildPage([buildGame()]),
      'GET /map/stores': ({ query }) => buildPage([{ eventCount: query.radiusKm }]),
    },
    actions: [
      setLocation({ position: DEFAULT_POSITION, source: 'device' }),
      updateFilters(filters),
    ],
  });
  return { ...environment, getFilters: () => selectFilters(environment.store.getState()) };
}

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('the Apply button counts the events of the chosen filters', async () => {
  await renderFilters();

  await pressControl('radio', '50 km');

  expect(await screen.findByRole('button', { name: 'Apply · 50 events' })).toBeOnTheScreen();
});

test('Apply saves the filters and returns to the map', async () => {
  const { getFilters, navigation } = await renderFilters();
  await pressControl('checkbox', 'Miniatures');

  await pressControl('button', /Apply ·/);

  expect(getFilters().categories).toEqual(['miniatures']);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('Close keeps the earlier filters', async () => {
  const { getFilters } = await renderFilters();
  await pressControl('radio', 'Today');

  await pressControl('button', 'Close');

  expect(getFilters()).toEqual(DEFAULT_FILTERS);
});

test('Reset clears every filter', async () => {
  const { getFilters } = await renderFilters({
    categories: ['tcg'],
    gameIds: ['magic-the-gathering'],
    dateRange: 'week',
    radiusKm: 5,
  });

  await pressControl('button', 'Reset');
  await pressControl('button', /Apply ·/);

  expect(getFilters()).toMatchObject({
    categories: [],
    gameIds: [],
    dateRange: 'any',
    radiusKm: 25,
  });
});

test('a first day after the last day moves the last day too', async () => {
  const { getFilters, services } = await renderFilters();
  await pressControl('radio', 'Custom');
  services.controls.setNextDate(new Date(2099, 2, 5));

  await pressControl('button', /^From/);
  await pressControl('button', /Apply ·/);

  expect(getFilters().customDays).toEqual({ firstDay: '2099-03-05', lastDay: '2099-03-05' });
});
