import { expect, openApp, setAirplaneMode, test } from '../support';
import { openSettings } from '../support/accountSteps';
import { fillField, getButton } from '../support/pageActions';

const SETTINGS_SCREENS = [
  ['confirm-email', 'Confirm', 'Confirm email'],
  ['favourite-games', /^Favourite games/, 'All games'],
  ['calendar', 'Calendar subscription', 'Reset link'],
  ['edit-name', /^Display name/, 'Save name'],
  ['change-password', 'Change password', 'Save password'],
  ['credits', 'Credits', 'Back'],
];

test('onboarding', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createAccount('player'), { permissions: { location: 'denied' } });
  await fillField(page, 'Display name', 'NovaFinch');
  await page.getByText('Catan', { exact: true }).click();
  await expect(getButton(page, 'Allow')).toBeVisible();
  await reviewScreen('onboarding');
});

test('player settings states', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createPlayer());
  await openSettings(page);
  await expect(page.getByRole('switch', { name: '24 hours before' })).toBeVisible();
  await reviewScreen('settings');

  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await reviewScreen('delete-account');

  await getButton(page, 'Keep my account').click();
  await setAirplaneMode(page, true);
  await expect(page.getByRole('alert').getByText(/^Offline/)).toBeVisible();
  await reviewScreen('settings-offline');
});

test('organizer settings with notifications blocked', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createOrganizer(), { permissions: { notifications: 'blocked' } });
  await openSettings(page, 'Store');
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await reviewScreen('settings-organizer');
});

test('screens that Settings opens', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createPlayer());
  await openSettings(page);
  for (const [screenName, rowName, expectedButtonName] of SETTINGS_SCREENS) {
    await getButton(page, rowName).click();
    await expect(getButton(page, expectedButtonName)).toBeVisible();
    await reviewScreen(screenName);
    await getButton(page, 'Back').click();
  }
});
