import { openApp, test } from '../support';
import {
  createEmployee,
  expectText,
  fillField,
  fillStoreDetails,
  pressButton,
} from '../support/storeScreens';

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

  await pressButton(page, /staff code/);
  await fillField(page, 'Staff code', 'ABCD2345');
  await pressButton(page, 'Join store');
  await page.getByRole('alert').waitFor();
  await reviewScreen('store-join');
});

test('store tab and staff', async ({ api, page, reviewScreen }) => {
  const owner = await api.createOrganizer();
  await createEmployee(api, owner);
  await openApp(page, owner);
  await page.getByRole('tab', { name: 'Store' }).click();
  await expectText(page, 'Edit store details');
  await reviewScreen('store-tab');

  await pressButton(page, 'Staff');
  await pressButton(page, 'Invite staff');
  await expectText(page, 'New staff code');
  await reviewScreen('store-staff');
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
  const player = await api.createPlayer();
  await api.sendRequest(player, `PUT /stores/${organizer.storeId}/follow`);
  await openApp(page, player);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Followed stores');
  await expectText(page, '2 upcoming events');
  await reviewScreen('followed-stores');

  await pressButton(page, /2 upcoming events/);
  await expectText(page, 'Following');
  await reviewScreen('store-page');

  await pressButton(page, 'Following');
  await pressButton(page, 'Back');
  await expectText(page, 'You don’t follow any stores yet');
  await reviewScreen('followed-stores-empty');
});
