import { callControl, expect, setAirplaneMode, test } from '../support';
import {
  createOpenEvent,
  getScanResult,
  openEventManagement,
  openScanner,
  scanCode,
  scanPass,
} from '../support/counter';
import { getVisibleText, pressButton } from '../support/pageActions';

test('scanner results online', async ({ api, page, reviewScreen }) => {
  const { organizer, registrations } = await createOpenEvent(api, ['NovaFinch', 'Quillon']);
  await api.checkInRegistration(organizer, registrations[1]);
  await openScanner(page, organizer);
  await reviewScreen('scanner-ready');

  await scanPass(page, registrations[0]);
  await expect(getScanResult(page)).toContainText('Checked in at');
  await reviewScreen('scanner-checked-in');

  await scanPass(page, registrations[1]);
  await expect(getScanResult(page)).toContainText('Already checked in');
  await reviewScreen('scanner-already-checked-in');
});

test('scanner offline, and a scan rejected at sync', async ({ api, page, reviewScreen }) => {
  const { organizer, event, registrations } = await createOpenEvent(api, ['NovaFinch', 'Quillon']);
  await openScanner(page, organizer);
  await setAirplaneMode(page, true);
  await scanPass(page, registrations[0]);
  await scanCode(page, `${event.id}:unknown`);
  await expect(getScanResult(page)).toContainText('Not verified yet');
  await scanCode(page, 'https://example.com');
  await expect(getScanResult(page)).toContainText('Not valid for this event');
  await reviewScreen('scanner-offline-invalid');

  await api.completeEvent(organizer, event, [registrations[1]]);
  await setAirplaneMode(page, false);
  await pressButton(page, 'Review');
  await expect(page.getByText('Unknown pass')).toBeVisible();
  await reviewScreen('scanner-rejected-scans');
});

test('scanner without camera access', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createOpenEvent(api, []);
  await openScanner(page, organizer, { permissions: { camera: 'blocked' } });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await reviewScreen('scanner-camera-blocked');
});

test('scanner loading and unavailable', async ({ api, page, reviewScreen }) => {
  const { organizer, event } = await createOpenEvent(api, []);
  await openEventManagement(page, organizer);
  await page.evaluate(() => {
    window.turnoutServices.permissions.requestPermission = () => new Promise(() => {});
  });
  await pressButton(page, 'Scan QR');
  await reviewScreen('scanner-loading');

  await pressButton(page, 'Close');
  await page.route(`**/api/events/${event.id}`, route => route.fulfill({ status: 404 }));
  await pressButton(page, 'Scan QR');
  await expect(getVisibleText(page, 'Not available')).toBeVisible();
  await reviewScreen('scanner-error');
});

test('scanner with a failed camera', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createOpenEvent(api, []);
  await openScanner(page, organizer);
  await expect(page.getByText('Point at a player’s pass')).toBeVisible();
  await callControl(page, 'failCamera');
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await reviewScreen('scanner-camera-failed');
});
