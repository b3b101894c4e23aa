import { fillField, pressButton, selectRadio } from './pageActions';

export async function fillStoreDetails(page) {
  await fillField(page, 'Store name', 'Pip & Pawn');
  await fillField(page, 'Address', '1520 N Milwaukee Ave, Chicago');
  await fillField(page, 'Contact hours', 'Tue–Sun, 11:00–22:00');
  await pressButton(page, 'Put the pin at my location');
}

export async function fillNewEvent(page) {
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Winter Catan Open');
  await pressButton(page, /^Game:/);
  await page.getByRole('searchbox').fill('catan');
  await selectRadio(page, 'Catan');
  await fillField(page, 'Format', '3 rounds, then a final table');
}

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`, both in the store's time zone. */
export async function pickStart(page, date, time) {
  await pressButton(page, /^Starts/);
  await fillField(page, 'Starts on', date);
  await pressButton(page, 'Done');
  await fillField(page, 'Starts at', time);
  await pressButton(page, 'Done');
}

/** Goes from the Store tab to a new staff code, and returns it. */
export async function inviteStaff(page) {
  await pressButton(page, 'Staff');
  await pressButton(page, 'Invite staff');
  return page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();
}

export async function joinStore(page, code) {
  await pressButton(page, /staff code/);
  await fillField(page, 'Staff code', code);
  await pressButton(page, 'Join store');
}

export async function createEmployee(api, owner) {
  const employee = await api.createAccount('organizer', 'sam@example.com');
  const { code } = await api.sendRequest(owner, `POST /stores/${owner.storeId}/invitations`);
  await api.sendRequest(employee, 'POST /me/store-membership', { code });
  return employee;
}
