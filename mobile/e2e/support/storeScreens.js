import { expect } from '@playwright/test';

/** Presses the topmost button named `name`; a dialog's buttons follow the screen's. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Ignores the screens below the current one, which stay mounted. */
export function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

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

export async function createEmployee(api, owner) {
  const employee = await api.createAccount('organizer', 'sam@example.com');
  const { code } = await api.sendRequest(owner, `POST /stores/${owner.storeId}/invitations`);
  await api.sendRequest(employee, 'POST /me/store-membership', { code });
  return employee;
}
