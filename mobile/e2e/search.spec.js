import { callControl, expect, openApp, PLAYER_POSITION, setAirplaneMode, test } from './support';
import { waitUntilSaved } from './support/player';

const SHEET_TOP_GAP = 10;
// The sheet follows the pointer, so it covers the target of a drag.
const DRAG_OPTIONS = { steps: 8, force: true };

const getButton = (page, name) => page.getByRole('button', { name });
const getRows = page => page.getByTestId('nearest-list').getByRole('button');

/** Opens the map for a new player, with events 3 km and 40 km away. */
async function openMap(page, api, serviceOptions) {
  const near = await api.createOrganizer({ distanceKm: 3 });
  const far = await api.createOrganizer({ distanceKm: 40, name: 'Hex & Harbour' });
  const nearEvent = await api.createEvent(near);
  await api.createEvent(far, { title: 'Harbour Cup', gameId: 'catan', startsInHours: 26 });
  await openApp(page, await api.createPlayer(), serviceOptions);
  return { farStore: far.store, nearEvent };
}

/** The list does not scroll until the sheet has reached the top. */
async function waitUntilSheetIsOpen(page) {
  const chipBox = await getButton(page, /^Distance/).boundingBox();
  const getSheetTop = async () => (await getButton(page, /^Nearest/).boundingBox()).y;
  await expect.poll(getSheetTop).toBeCloseTo(chipBox.y + chipBox.height + SHEET_TOP_GAP);
}

async function chooseDistance(page, label) {
  await getButton(page, /^Distance/).click();
  await page.getByRole('radio', { name: label }).click();
}

test('the default filters list only the event within 25 km', async ({ page, api }) => {
  await openMap(page, api);

  await expect(getRows(page)).toHaveText([/3\.0 km.*Modern Showdown/]);
});

test('a distance of 50 km lists both events, nearest first', async ({ page, api }) => {
  await openMap(page, api);
  await expect(getRows(page)).toHaveCount(1);

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await getButton(page, 'Apply · 2 events').click();

  await expect(getRows(page)).toHaveText([/3\.0 km.*Modern Showdown/, /40\.0 km.*Harbour Cup/]);
  await expect(getRows(page).last()).toBeInViewport({ ratio: 1 });
});

test('a pin opens a card that leads to the event', async ({ page, api }) => {
  await openMap(page, api);

  await getButton(page, 'Sleeve & Shuffle, 1 event').click();
  await getButton(page, 'View event').click();

  await expect(getButton(page, 'Register')).toBeVisible();
});

test('a sheet dragged open stays open after viewing an event', async ({ page, api }) => {
  await openMap(page, api);
  const header = getButton(page, /Nearest.*1 event/);
  await getRows(page).hover();
  await getRows(page).dragTo(page.getByRole('searchbox'), DRAG_OPTIONS);
  await expect(header).toHaveAttribute('aria-expanded', 'true');
  await waitUntilSheetIsOpen(page);
  const openBox = await header.boundingBox();

  await getRows(page).click();
  await getButton(page, 'Back').click();

  await expect.poll(() => header.boundingBox()).toEqual(openBox);
});

test('dragging the open sheet down leaves only its header', async ({ page, api }) => {
  await openMap(page, api);
  const header = getButton(page, /Nearest.*1 event/);
  await header.click();
  await waitUntilSheetIsOpen(page);

  await header.dragTo(page.getByRole('tab', { name: 'My events' }), DRAG_OPTIONS);

  await expect(getRows(page)).not.toBeInViewport();
  await expect(header).toBeInViewport({ ratio: 1 });
});

test('the list keeps its scroll position after viewing an event', async ({ page, api }) => {
  for (let distanceKm = 1; distanceKm <= 8; distanceKm += 1) {
    await api.createEvent(await api.createOrganizer({ distanceKm }));
  }
  await openApp(page, await api.createPlayer());
  await getButton(page, /Nearest.*8 events/).click();
  await waitUntilSheetIsOpen(page);
  await getRows(page).first().hover();
  await page.mouse.wheel(0, 1000);
  const lastRow = getButton(page, /8\.0 km/);
  await expect(lastRow).toBeInViewport({ ratio: 1 });

  await lastRow.click();
  await getButton(page, 'Back').click();

  await expect(lastRow).toBeInViewport({ ratio: 1 });
});

test('a cluster opens into its stores’ pins', async ({ page, api }) => {
  await api.createEvent(await api.createOrganizer({ distanceKm: 5 }));
  await api.createEvent(await api.createOrganizer({ distanceKm: 5.1, name: 'Pip & Pawn' }));
  await openApp(page, await api.createPlayer());

  await getButton(page, 'Zoom in on 2 events at 2 stores').click();

  await expect(getButton(page, /, 1 event$/)).toHaveCount(2);
});

test('a busy store’s further events open from its count row', async ({ page, api }) => {
  const organizer = await api.createOrganizer();
  for (const week of [1, 2, 3, 4, 5]) {
    await api.createEvent(organizer, { title: `League week ${week}`, startsInHours: week * 168 });
  }
  await openApp(page, await api.createPlayer());
  await getButton(page, /Nearest.*5 events/).click();
  await waitUntilSheetIsOpen(page);

  await getButton(page, '2 more at this store').click();

  await expect(page.getByRole('group', { name: 'League week 4' })).toBeInViewport({ ratio: 1 });
});

test('scrolling the list loads the next page', async ({ page, api }) => {
  for (let distanceKm = 1; distanceKm <= 18; distanceKm += 1) {
    const organizer = await api.createOrganizer({ distanceKm });
    await Promise.all([1, 2, 3].map(() => api.createEvent(organizer)));
  }
  await openApp(page, await api.createPlayer());
  await getButton(page, /Nearest.*54 events/).click();
  await waitUntilSheetIsOpen(page);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('18.0 km')).toHaveCount(3, { timeout: 500 });
  }).toPass({ timeout: 30_000 });
  expect(await getRows(page).count()).toBeLessThan(30);
});

test('custom dates leave out an event before the first day', async ({ page, api }) => {
  await openMap(page, api);
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expect(getButton(page, 'Apply · 1 event')).toBeVisible();

  await getButton(page, /^From/).click();
  await page.getByRole('textbox', { name: 'From' }).fill('2099-03-05');
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Apply · 0 events')).toBeVisible();
});

test('the search field finds an event by its game', async ({ page, api }) => {
  await openMap(page, api);
  await chooseDistance(page, '50 km');

  await page.getByRole('searchbox').fill('catan');

  await expect(getRows(page)).toHaveText([/Harbour Cup/]);
});

test('Today leaves out a later event', async ({ page, api }) => {
  await openMap(page, api);

  await getButton(page, /^Dates/).click();
  await page.getByRole('radio', { name: 'Today' }).click();

  await expect(page.getByText('No events match – widen distance or dates.')).toBeVisible();
});

test('Search this area lists the events where the map was moved', async ({ page, api }) => {
  const { farStore } = await openMap(page, api);
  await expect(page.getByText('1 event within 25 km')).toBeVisible();
  await callControl(page, 'moveMap', { center: { lat: farStore.lat, lng: farStore.lng } });

  await getButton(page, 'Search this area').click();

  await expect(getRows(page)).toHaveText([/40\.0 km.*Harbour Cup/]);
});

test('without the permission the map uses the IP lookup', async ({ page, api }) => {
  await page.route('**/api/location', route =>
    route.fulfill({ json: { position: PLAYER_POSITION } }),
  );

  await openMap(page, api, { permissions: { location: 'blocked' } });

  await expect(getRows(page)).toHaveText([/3\.0 km.*Modern Showdown/]);
  await expect(getButton(page, 'Location: Approximate')).toBeVisible();
});

test('without a position the player chooses a city', async ({ page, api }) => {
  await openMap(page, api, { permissions: { location: 'blocked' } });

  await page.getByRole('textbox', { name: 'City' }).fill('chicago');
  await getButton(page, /^Chicago Illinois/).click();

  await expect(getRows(page)).toHaveText([/Modern Showdown/]);
});

test('seats left change without a refresh', async ({ page, api }) => {
  const { nearEvent } = await openMap(page, api);
  await expect(getRows(page)).toHaveText([/32 left/]);

  await api.createRegisteredPlayers(nearEvent, ['mothlight']);

  await expect(getRows(page)).toHaveText([/31 left/]);
});

test('a cold start without a network shows the saved events and pins', async ({ page, api }) => {
  await openMap(page, api);
  await waitUntilSaved(page, 'Modern Showdown');
  await setAirplaneMode(page, true);

  await page.reload();

  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Modern Showdown/]);
  await expect(getButton(page, 'Sleeve & Shuffle, 1 event')).toBeVisible();
});
