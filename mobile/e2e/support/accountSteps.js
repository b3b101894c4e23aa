import { TEST_PASSWORD } from './createTestApi';
import { fillField, getButton } from './pageActions';

export async function signIn(page, { email, password = TEST_PASSWORD }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

export async function signUp(page, { roleName = 'Player', email }) {
  await getButton(page, 'Create an account').click();
  await page.getByRole('radio', { name: new RegExp(`^${roleName}`) }).click();
  await getButton(page, 'Continue').click();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function openSettings(page, tabName = 'Profile') {
  await page.getByRole('tab', { name: tabName }).click();
  await getButton(page, 'Settings').click();
}

export async function openNotifications(page) {
  await getButton(page, /^Notifications/).click();
}

/** Returns the 6-digit code in the latest mail to `email`. */
export async function readMailedCode(api, email) {
  const messages = await api.getMail(email);
  return messages.at(-1).text.match(/\b\d{6}\b/)[0];
}
