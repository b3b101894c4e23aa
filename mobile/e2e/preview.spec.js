import { expect, openApp, test } from './support';
import { openSettings } from './support/accountSteps';
import { getButton } from './support/pageActions';

test.use({ viewport: { width: 1280, height: 720 } });

/** Opens the preview in its phone frame, and returns the locator of the app's frame. */
async function openFramedApp(page, account) {
  await openApp(page, account);
  return page.getByTitle('Turnout').contentFrame();
}

test('the whole phone fits a laptop’s window', async ({ page }) => {
  await openFramedApp(page, null);

  await expect(page.getByTitle('Turnout')).toBeInViewport({ ratio: 0.99 });
});

test('the camera control scans a registered player’s code', async ({ page, api }) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, { startsInHours: 1 });
  await api.createRegisteredPlayers(event, ['NovaFinch']);
  const app = await openFramedApp(page, organizer);
  await getButton(app, 'Scan QR').click();

  await page.getByLabel('Known QR codes').selectOption('NovaFinch (registered)');
  await getButton(page, 'Scan this code').click();

  await expect(page.getByLabel('Known QR codes')).toContainText('NovaFinch (checked_in)');
});

test('a permission control takes effect on the open screen', async ({ page, api }) => {
  const app = await openFramedApp(page, await api.createPlayer());
  await openSettings(app);

  await page.getByLabel('Notifications').selectOption('Blocked');

  await expect(app.getByText(/Notifications are off/)).toBeVisible();
});

test('airplane mode stays on when the app restarts', async ({ page }) => {
  const app = await openFramedApp(page, null);
  await page.getByLabel('Airplane mode').check();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    getButton(page, 'Restart the app').click(),
  ]);

  await expect(getButton(app, 'Sign in')).toBeDisabled();
});
