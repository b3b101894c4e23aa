import { decodeQrCode, expect, openApp, setAirplaneMode, test } from './support';
import {
  createOpenEvent,
  fetchRegistrations,
  getScanResult,
  openScanner,
  scanCode,
  scanPass,
} from './support/counter';
import { getVisibleText, pressButton, pressDialogButton } from './support/pageActions';
import { dropNextResponse } from './support/requestFaults';

test("scanning the code on a player's screen checks them in once", async ({
  api,
  page,
  createDevice,
}) => {
  const scenario = await createOpenEvent(api, ['NovaFinch']);
  const playerPage = await createDevice();
  await openApp(playerPage, scenario.players[0]);
  await playerPage.getByRole('tab', { name: 'My events' }).click();
  await playerPage.getByRole('button', { name: 'Show QR' }).click();
  const code = await decodeQrCode(playerPage);
  await openScanner(page, scenario.organizer);

  await scanCode(page, code);

  await expect(getScanResult(page)).toContainText(/Checked in at \d\d:\d\dNovaFinch/);
  await expect
    .poll(() => fetchRegistrations(api, scenario))
    .toMatchObject({ NovaFinch: { status: 'checked_in' } });

  // The same code counts again only after it has been out of the frame.
  await page.clock.setSystemTime(Date.now() + 2000);
  await scanCode(page, code);

  await expect(getScanResult(page)).toContainText(/Already checked inNovaFinch at \d\d:\d\d/);
});

test("another event's code is not valid for this event", async ({ api, page }) => {
  const { organizer } = await createOpenEvent(api, []);
  const otherEvent = await api.createEvent(organizer, { title: 'Sunday League' });
  const [player] = await api.createRegisteredPlayers(otherEvent, ['NovaFinch']);
  await openScanner(page, organizer);

  await scanPass(page, player.registration);

  await expect(getScanResult(page)).toContainText('Not valid for this event');
});

test('three offline scans survive a restart and sync with their scan times', async ({
  api,
  page,
}) => {
  const scenario = await createOpenEvent(api, ['NovaFinch', 'Quillon', 'mothlight']);
  await openScanner(page, scenario.organizer);
  await setAirplaneMode(page, true);
  for (const { displayName, registration } of scenario.players) {
    await scanPass(page, registration);
    await expect(getScanResult(page)).toContainText(displayName);
  }
  await page.reload();
  await expect(getVisibleText(page, '3 check-ins queued')).toBeVisible();
  const scanTimes = await page.evaluate(() =>
    JSON.parse(JSON.parse(localStorage.getItem('persist:state')).checkInQueue).scans.map(scan =>
      Date.parse(scan.scannedAt),
    ),
  );

  await setAirplaneMode(page, false);

  await expect
    .poll(async () =>
      Object.values(await fetchRegistrations(api, scenario)).map(({ checkedInAt }) =>
        Date.parse(checkedInAt),
      ),
    )
    .toEqual(scanTimes);
});

test('a scan whose response is lost succeeds again on retry', async ({ api, page }) => {
  const { organizer, registrations } = await createOpenEvent(api, ['NovaFinch']);
  await openScanner(page, organizer);
  await dropNextResponse(page, 'POST', '**/api/checkins');
  const retryResponse = page.waitForResponse('**/api/checkins');

  await scanPass(page, registrations[0]);

  expect((await retryResponse).ok()).toBe(true);
  await expect(getScanResult(page)).toContainText('Checked in at');
});

test('a scan that syncs after finalize offers to reopen the event and applies', async ({
  api,
  page,
}) => {
  const scenario = await createOpenEvent(api, ['NovaFinch', 'Quillon']);
  const [lateRegistration, winnerRegistration] = scenario.registrations;
  await openScanner(page, scenario.organizer);
  await setAirplaneMode(page, true);
  await scanPass(page, lateRegistration);
  await api.completeEvent(scenario.organizer, scenario.event, [winnerRegistration]);
  await setAirplaneMode(page, false);

  await pressButton(page, 'Review');
  await pressDialogButton(page, 'Reopen event and check in');

  await expect
    .poll(() => fetchRegistrations(api, scenario))
    .toMatchObject({ NovaFinch: { status: 'checked_in' } });
});

test('without the camera a player is checked in by name, ignoring accents', async ({
  api,
  page,
}) => {
  const scenario = await createOpenEvent(api, ['Zoë Quill', 'NovaFinch']);
  await openScanner(page, scenario.organizer, { permissions: { camera: 'blocked' } });
  await pressButton(page, 'Check in by name');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('ZOE');
  await pressButton(page, /^Check in /);

  await expect
    .poll(() => fetchRegistrations(api, scenario))
    .toMatchObject({ 'Zoë Quill': { status: 'checked_in' } });
});
