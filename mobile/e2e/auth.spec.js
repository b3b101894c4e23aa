import { callControl, expect, openApp, setAirplaneMode, test, TEST_PASSWORD } from './support';
import { openSettings, readMailedCode, signIn, signUp } from './support/accountSteps';
import { fillField, getButton } from './support/pageActions';

const NEW_PASSWORD = 'a different password';

test('a new player goes through onboarding to the map', async ({ page, api }) => {
  const email = 'nova@example.com';
  await openApp(page, null, { permissions: { location: 'denied' } });

  await signUp(page, { email });
  await fillField(page, 'Display name', 'NovaFinch');
  await page.getByText('Catan', { exact: true }).click();
  await getButton(page, 'Allow').click();
  await getButton(page, 'Find events').click();

  await expect(page.getByRole('heading', { name: 'Nearest' })).toBeVisible();
  expect(await callControl(page, 'getPermission', 'location')).toBe('granted');
  const { user } = await api.sendRequest(null, 'POST /auth/session', {
    email,
    password: TEST_PASSWORD,
  });
  expect(user).toMatchObject({ displayName: 'NovaFinch', favouriteGames: ['catan'] });
});

test('choosing the store role starts store setup', async ({ page }) => {
  await openApp(page);

  await signUp(page, { roleName: 'I run a store', email: 'owner@example.com' });

  await expect(page.getByRole('textbox', { name: 'Store name' })).toBeVisible();
});

test('a session survives a restart', async ({ page, api }) => {
  await openApp(page);
  await signIn(page, await api.createPlayer());
  await page.getByRole('tab', { name: 'Map' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a mailed code resets a forgotten password and signs in', async ({ page, api }) => {
  const { email } = await api.createPlayer();
  await openApp(page);
  await getButton(page, 'Forgot password?').click();
  await fillField(page, 'Email', email);
  await getButton(page, 'Send code').click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();

  await fillField(page, 'Code', await readMailedCode(api, email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a mailed code confirms the email address', async ({ page, api }) => {
  const player = await api.createPlayer();
  await openApp(page, player);
  await openSettings(page);
  await getButton(page, 'Confirm').click();

  await fillField(page, 'Code', await readMailedCode(api, player.email));
  await getButton(page, 'Confirm email').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeHidden();
});

test('changing the password signs out the other phone only', async ({
  page,
  api,
  createDevice,
}) => {
  const player = await api.createPlayer();
  const otherPage = await createDevice();
  await openApp(otherPage);
  await signIn(otherPage, player);
  await otherPage.getByRole('tab', { name: 'Map' }).waitFor();
  await openApp(page, player);
  await openSettings(page);
  await getButton(page, 'Change password').click();

  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(otherPage.getByText('You’ve been signed out.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a sign-out in airplane mode revokes the session on reconnection', async ({ page, api }) => {
  const player = await api.createPlayer();
  await openApp(page, player);
  await openSettings(page);
  await setAirplaneMode(page, true);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.reload();

  await setAirplaneMode(page, false);

  await expect(() =>
    expect(api.sendRequest(player, 'GET /me')).rejects.toThrow('status=401'),
  ).toPass();
});

test('a double tap changes the password once', async ({ page, api }) => {
  await openApp(page, await api.createPlayer());
  await openSettings(page);
  await getButton(page, 'Change password').click();
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', 'a different password');
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));

  await getButton(page, 'Save password').dblclick();

  await expect(page.getByText('Password changed.')).toBeVisible();
  expect(requestUrls.filter(url => url.endsWith('/auth/password'))).toHaveLength(1);
});

test('a session revoked while the app was closed leads to sign-in', async ({ page, api }) => {
  const player = await api.createPlayer();
  await api.sendRequest(player, 'DELETE /auth/session');

  await openApp(page, player);

  await expect(page.getByText(/You’ve been signed out/)).toBeVisible();
});
