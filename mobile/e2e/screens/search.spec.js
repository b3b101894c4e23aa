import { callControl, expect, openApp, setAirplaneMode, test } from '../support';

const LONG_TITLE =
  'Regional Championship Qualifier 東京スペシャル with a top eight and a sealed side event';
const STORES = [
  [
    'Sleeve & Shuffle',
    41.9135,
    -87.668,
    'magic-the-gathering',
    ['Modern Showdown', LONG_TITLE, 'Draft Night', 'Pauper Cup'],
  ],
  ['Hex & Harbour', 41.9215, -87.692, 'catan', ['Harbour Cup Qualifier', 'Catan League']],
  ['Ironbrush Hobby', 41.896, -87.695, 'kill-team', ['Friday Skirmish']],
  ['Pip & Pawn', 41.925, -87.648, 'catan', ['Opening Day Open']],
  ['The Meeple Loft', 41.926, -87.646, 'catan', ['Sunday Settlers']],
];

const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

async function openBusyMap(page, api) {
  for (const [name, lat, lng, gameId, titles] of STORES) {
    const organizer = await api.createOrganizer({ name, lat, lng });
    for (const [index, title] of titles.entries()) {
      await api.createEvent(organizer, { gameId, title, startsInHours: 24 * (index + 1) });
    }
  }
  await openApp(page, await api.createPlayer(), { hasStreets: true });
  await expect(page.getByText('9 events within 25 km')).toBeVisible();
}

test('map with results', async ({ page, api, reviewScreen }) => {
  await openBusyMap(page, api);
  await reviewScreen('map');

  await pressFirstButton(page, 'Sleeve & Shuffle, 4 events');
  await expect(page.getByText('1 of 4 events')).toBeVisible();
  await reviewScreen('map-pin-selected');

  await pressFirstButton(page, 'Close');
  await pressFirstButton(page, /Nearest/);
  await expect(page.getByText('1 more at this store')).toBeInViewport();
  await reviewScreen('map-sheet-expanded');

  await pressFirstButton(page, /Nearest/);
  await setAirplaneMode(page, true);
  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await callControl(page, 'moveMap', { center: { lat: 41.9, lng: -87.7 } });
  await reviewScreen('map-offline');
});

test('two stores at the same position', async ({ page, api, reviewScreen }) => {
  for (const name of ['Sleeve & Shuffle', 'Hex & Harbour']) {
    await api.createEvent(await api.createOrganizer({ name }));
  }
  await openApp(page, await api.createPlayer());
  await pressFirstButton(page, '2 events at 2 stores');
  await expect(page.getByText('2 stores here')).toBeVisible();
  await reviewScreen('map-store-menu');

  await pressFirstButton(page.getByRole('dialog'), 'Hex & Harbour');
  await expect(page.getByTestId('store-events')).toContainText('Hex & Harbour');
  await reviewScreen('map-colocated-store-selected');
});

test('filters', async ({ page, api, reviewScreen }) => {
  await openBusyMap(page, api);
  await pressFirstButton(page, /^Dates/);
  await expect(page.getByRole('radio', { name: 'Any date' })).toBeChecked();
  await reviewScreen('map-date-menu');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('checkbox', { name: 'Board game' }).click();
  await page.getByRole('checkbox', { name: 'Trading card' }).click();
  await page.getByRole('checkbox', { name: 'Catan' }).click();
  await expect(page.getByRole('button', { name: 'Apply · 4 events' })).toBeVisible();
  await reviewScreen('filters');
});

test('map without results', async ({ page, api, reviewScreen }) => {
  const searchUrl = /\/api\/(events|map\/stores)\?/;
  await page.route(searchUrl, () => {});
  await openApp(page, await api.createPlayer());
  await expect(page.getByText('Finding events…')).toBeVisible();
  await reviewScreen('map-loading');

  await page.route(searchUrl, route => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await reviewScreen('map-error');

  await page.unroute(searchUrl);
  await pressFirstButton(page, 'Try again');
  await expect(page.getByText('No events match – widen distance or dates.')).toBeVisible();
  await reviewScreen('map-empty');
});

test('no position', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createPlayer(), { permissions: { location: 'blocked' } });
  await page.getByRole('textbox', { name: 'City' }).fill('Du');
  await expect(page.getByText('Leinster, Ireland').first()).toBeVisible();
  await reviewScreen('choose-city');

  await pressFirstButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Choose a city' })).toBeInViewport();
  await reviewScreen('map-no-position');
});
