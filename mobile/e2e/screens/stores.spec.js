import { openApp, setAirplaneMode, test } from '../support';
import { expectText, fillField, openTab, pressButton } from '../support/pageActions';
import { reviewLoadFailure } from '../support/requestFaults';
import { createEmployee, fillStoreDetails, joinStore } from '../support/storeScreens';

async function openFollowerProfile(page, api, storeId) {
  const player = await api.createPlayer();
  await api.sendRequest(player, `PUT /stores/${storeId}/follow`);
  await openApp(page, player);
  await openTab(page, 'Profile');
}

test('store setup', async ({ api, page, reviewScreen }) => {
  await openApp(page, await api.createAccount('organizer'));
  await pressButton(page, 'Submit for approval');
  await expectText(page, 'Enter your store’s name.');
  await reviewScreen('store-setup-errors');

  await fillStoreDetails(page);
  await expectText(page, /there now/);
  await reviewScreen('store-setup');

  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('united states');
  await reviewScreen('store-time-zone');
  await pressButton(page, 'Close');

  await pressButton(page, 'Find your city');
  await fillField(page, 'City', 'dublin');
  await expectText(page, /Ireland/);
  await reviewScreen('store-city-search');
  await pressButton(page, 'Close');

  await joinStore(page, 'ABCD2345');
  await page.getByRole('alert').waitFor();
  await reviewScreen('store-join');
});

test('store tab and staff', async ({ api, page, reviewScreen }) => {
  const owner = await api.createOrganizer();
  await createEmployee(api, owner);
  await reviewLoadFailure({ page, reviewScreen }, 'store-tab', '**/api/stores/*', async () => {
    await openApp(page, owner);
    await openTab(page, 'Store');
  });
  await expectText(page, 'Edit store details');
  await reviewScreen('store-tab');

  await reviewLoadFailure({ page, reviewScreen }, 'store-staff', '**/api/stores/*/staff', () =>
    pressButton(page, 'Staff'),
  );
  await pressButton(page, 'Invite staff');
  await expectText(page, 'New staff code');
  await reviewScreen('store-staff');

  await pressButton(page, 'Back');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Edit store details');
  await expectText(page, 'Offline – reconnect to save');
  await reviewScreen('store-details-offline');
});

test('store setup after a removal', async ({ api, page, reviewScreen }) => {
  const owner = await api.createOrganizer();
  const employee = await createEmployee(api, owner);
  await openApp(page, employee);
  await expectText(page, 'Plan your next event');
  await api.sendRequest(owner, `DELETE /stores/${owner.storeId}/staff/${employee.id}`);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await expectText(page, /no longer on the staff/);
  await reviewScreen('store-removed');
});

test('store page and followed stores', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  await api.createEvent(organizer);
  await api.createEvent(organizer, { title: 'Harbour Cup', gameId: 'catan', startsInHours: 100 });
  await openFollowerProfile(page, api, organizer.storeId);
  await reviewLoadFailure(
    { page, reviewScreen },
    'followed-stores',
    '**/api/me/followed-stores',
    () => pressButton(page, 'Followed stores'),
  );
  await expectText(page, '2 upcoming events');
  await reviewScreen('followed-stores');

  await reviewLoadFailure({ page, reviewScreen }, 'store-page', '**/api/stores/*', () =>
    pressButton(page, /2 upcoming events/),
  );
  await expectText(page, 'Following');
  await reviewScreen('store-page');

  await pressButton(page, 'Following');
  await pressButton(page, 'Back');
  await expectText(page, 'You don’t follow any stores yet');
  await reviewScreen('followed-stores-empty');
});

test('store page with long details and no events, offline', async ({ api, page, reviewScreen }) => {
  const { storeId } = await api.createOrganizer({
    name: 'The Lantern Harbour Trading Card, Board Game and Miniatures Emporium of Chicago',
    address: 'Second floor, above the bakery, 1842 North Damen Avenue, Chicago, Illinois 60647',
    hours: 'Mon–Thu 12:00–22:00, Fri 12:00–01:00, Sat 10:00–01:00, Sun 10:00–20:00',
  });
  await openFollowerProfile(page, api, storeId);
  await pressButton(page, 'Followed stores');
  await pressButton(page, /Lantern Harbour/);
  await expectText(page, 'Nothing scheduled yet');
  await setAirplaneMode(page, true);
  await expectText(page, 'Offline – showing saved data');
  await reviewScreen('store-page-offline');
});
