import { callControl, expect, openApp, PLAYER_POSITION, test } from './support';
import { expectText, fillField, openTab, pressButton, selectRadio } from './support/pageActions';
import {
  createEmployee,
  fillNewEvent,
  fillStoreDetails,
  inviteStaff,
  joinStore,
} from './support/storeScreens';

async function openStoreTab(page, organizer) {
  await openApp(page, organizer);
  await openTab(page, 'Store');
}

async function openStoreAsFollower(api, page, organizer) {
  const player = await api.createPlayer();
  await api.sendRequest(player, `PUT /stores/${organizer.storeId}/follow`);
  await openApp(page, player);
  await openTab(page, 'Profile');
  await pressButton(page, 'Followed stores');
  await pressButton(page, /Sleeve & Shuffle/);
}

test('players do not see a pending store’s event until the store is approved', async ({
  api,
  page,
  createDevice,
}) => {
  const organizer = await api.createAccount('organizer');
  await openApp(page, organizer);
  await fillStoreDetails(page);
  await pressButton(page, 'Submit for approval');
  await expectText(page, 'Pending approval');
  await fillNewEvent(page);

  await pressButton(page, 'Publish');

  await expect(page.getByRole('button', { name: /Winter Catan Open.*Hidden/ })).toBeVisible();
  const playerPage = await createDevice();
  await openApp(playerPage, await api.createPlayer());
  await expectText(playerPage, /No events match/);

  await api.approveStore((await api.sendRequest(organizer, 'GET /me')).storeId);

  await expectText(page, 'Approved store');
  await playerPage.reload();
  await expectText(playerPage, 'Winter Catan Open');
});

test('an organizer edits the store’s hours and currency', async ({ api, page }) => {
  await openStoreTab(page, await api.createOrganizer());
  await pressButton(page, 'Edit store details');
  await fillField(page, 'Contact hours', 'Daily until midnight');
  await pressButton(page, /^Currency/);
  await page.getByRole('searchbox').fill('euro');
  await selectRadio(page, /^EUR/);

  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: 'Edit store details' })).toBeVisible();
  await expectText(page, 'Daily until midnight');
  await expectText(page, 'EUR');
});

test('dragging the pin moves the store', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await openStoreTab(page, organizer);
  await pressButton(page, 'Edit store details');
  await page.locator('.leaflet-marker-draggable [aria-hidden]').first().hover();
  await page.mouse.down();
  await page.mouse.move(280, 400, { steps: 5 });
  await page.mouse.up();

  await pressButton(page, 'Save changes');

  await expectText(page, 'Store details saved');
  const store = await api.sendRequest(organizer, `GET /stores/${organizer.storeId}`);
  expect(store.lng).toBeGreaterThan(PLAYER_POSITION.lng);
});

test('an employee joins the store with the owner’s staff code', async ({
  api,
  page,
  createDevice,
}) => {
  await openStoreTab(page, await api.createOrganizer());
  const code = await inviteStaff(page);
  const employeePage = await createDevice();
  await openApp(employeePage, await api.createAccount('organizer', 'sam@example.com'));

  await joinStore(employeePage, code.toLowerCase());

  await expect(employeePage.getByRole('heading', { name: 'Sleeve & Shuffle' })).toBeVisible();
  await expectText(page, 'sam@example.com');
});

test('a removed employee loses the store at their next request', async ({
  api,
  page,
  createDevice,
}) => {
  const owner = await api.createOrganizer();
  const employeePage = await createDevice();
  await openApp(employeePage, await createEmployee(api, owner));
  await expectText(employeePage, 'Plan your next event');
  await openStoreTab(page, owner);
  await pressButton(page, 'Staff');

  await pressButton(page, 'Remove sam@example.com');
  await pressButton(page, 'Remove from staff');

  await expect(page.getByText('sam@example.com')).toHaveCount(0);
  await employeePage.getByRole('tab', { name: 'Drafts' }).click();
  await expectText(employeePage, 'You’re no longer on the staff of Sleeve & Shuffle');
});

test('an employee leaves the store', async ({ api, page }) => {
  await openStoreTab(page, await createEmployee(api, await api.createOrganizer()));
  await pressButton(page, 'Staff');

  await pressButton(page, 'Leave this store');
  await pressButton(page, 'Leave store');

  await expectText(page, 'Set up your store');
});

test('a player follows a store and is notified of its next event', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await api.createEvent(organizer);
  await openApp(page, await api.createPlayer());
  await pressButton(page, /Modern Showdown/);
  await pressButton(page, /1842 N Damen Ave/);

  await pressButton(page, 'Follow');

  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  const event = await api.createEvent(organizer, { title: 'Pauper Night' });
  await expect
    .poll(() => callControl(page, 'getDisplayedNotifications'))
    .toMatchObject([{ data: { eventId: event.id } }]);
});

test('the seats on a store page update live', async ({ api, page }) => {
  // Within the search radius, the map's list would subscribe to the event too.
  const organizer = await api.createOrganizer({ distanceKm: 40 });
  const event = await api.createEvent(organizer, { capacity: 8 });
  await openStoreAsFollower(api, page, organizer);
  await expectText(page, '8 left');

  await api.createRegisteredPlayers(event, ['Quillon']);

  await expectText(page, '7 left');
});

test('a player unfollows a store from the followed stores', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await openStoreAsFollower(api, page, organizer);

  await pressButton(page, 'Following');
  await expectText(page, 'Unfollowed Sleeve & Shuffle');
  await pressButton(page, 'Back');

  await expectText(page, 'You don’t follow any stores yet');
});
