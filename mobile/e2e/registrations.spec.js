import { callControl, decodeQrCode, expect, openApp, setAirplaneMode, test } from './support';
import { signUp } from './support/accountSteps';
import { getButton, openTab } from './support/pageActions';
import { openEvent, waitUntilSaved } from './support/player';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

const DAY_MS = 86_400_000;

async function createRegistration(api, eventFields) {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, eventFields);
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  return { organizer, event, player, payload: `${event.id}:${player.registration.checkInToken}` };
}

async function openPass(page) {
  await openTab(page, 'My events');
  await getButton(page, 'Show QR').click();
}

test('a new account goes from sign-up to a QR code', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer);
  await openApp(page);

  await signUp(page, { email: 'nova@example.com' });
  await page.getByRole('textbox', { name: 'Display name' }).fill('NovaFinch');
  await getButton(page, 'Find events').click();
  await page.getByRole('button', { name: event.title }).click();
  await getButton(page, 'Register').click();
  await getButton(page, 'Show QR').click();

  const { items } = await api.sendRequest(organizer, `GET /events/${event.id}/registrations`);
  expect(await decodeQrCode(page)).toBe(`${event.id}:${items[0].checkInToken}`);
});

test('registering takes the last seat and schedules the 24 h reminder', async ({ api, page }) => {
  const { event } = await createRegistration(api, { capacity: 2 });
  await openEvent(page, await api.createPlayer(), event);

  await getButton(page, 'Register').click();

  await expect(page.getByText('Registered', { exact: true })).toBeVisible();
  await expect(page.getByText('0 of 2 seats left')).toBeVisible();
  await expect
    .poll(async () => {
      const reminders = await callControl(page, 'getScheduledNotifications');
      return reminders.map(({ date }) => new Date(date).getTime());
    })
    .toContain(Date.parse(event.startsAt) - DAY_MS);
});

test('a waitlisted player gets a cancelled seat and a push', async ({ api, page }) => {
  const { event, player: leavingPlayer } = await createRegistration(api, { capacity: 2 });
  await api.createRegisteredPlayers(event, ['Quillon']);
  await openEvent(page, await api.createPlayer(), event);
  await getButton(page, 'Join waitlist').click();
  await expect(page.getByText('Waitlisted #1')).toBeVisible();

  await api.sendRequest(leavingPlayer, `DELETE /registrations/${leavingPlayer.registration.id}`);

  await expect(page.getByText('Registered', { exact: true })).toBeVisible();
  await expect
    .poll(() => callControl(page, 'getDisplayedNotifications'))
    .toMatchObject([{ data: { type: 'waitlist_promoted', eventId: event.id } }]);
});

test('the QR code shows after a cold start in airplane mode', async ({ api, page }) => {
  const { player, payload } = await createRegistration(api);
  await openApp(page, player);
  await waitUntilSaved(page, player.registration.checkInToken);
  await setAirplaneMode(page, true);
  await page.reload();

  await openPass(page);

  expect(await decodeQrCode(page)).toBe(payload);
});

test('the QR code decodes in the dark theme on a small phone', async ({ api, page }) => {
  const { player, payload } = await createRegistration(api, {
    title: 'Grand Open '.repeat(7).trim(),
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openApp(page, player);

  await openPass(page);

  expect(await decodeQrCode(page)).toBe(payload);
});

test('an open pass shows the check-in as it happens', async ({ api, page }) => {
  const { organizer, player } = await createRegistration(api, { startsInHours: 1 });
  await openApp(page, player);
  await openPass(page);

  await api.checkInRegistration(organizer, player.registration);

  await expect(page.getByText(/You checked in at/)).toBeVisible();
});

test('cancelling frees the seat and removes the reminders', async ({ api, page }) => {
  const { event, player } = await createRegistration(api);
  await openEvent(page, player, event);
  await expect.poll(() => callControl(page, 'getScheduledNotifications')).toHaveLength(2);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel registration').click();

  await expect(page.getByText('32 seats left')).toBeVisible();
  await expect.poll(() => callControl(page, 'getScheduledNotifications')).toEqual([]);
});

test('the seats left change without a refresh', async ({ api, page }) => {
  const { event, player } = await createRegistration(api);
  await openEvent(page, player, event);
  await expect(page.getByText('31 seats left')).toBeVisible();

  await api.createRegisteredPlayers(event, ['Quillon']);

  await expect(page.getByText('30 seats left')).toBeVisible();
});

test('Directions opens the maps app at the store', async ({ api, page }) => {
  const { event, player } = await createRegistration(api);
  await openEvent(page, player, event);

  await page.getByRole('link', { name: 'Directions' }).click();

  expect(await callControl(page, 'getCalls', 'links.openUrl')).toEqual([
    [expect.stringContaining(`${event.lat},${event.lng}`)],
  ]);
});

test('resetting the personal code shows a new code', async ({ api, page }) => {
  const player = await api.createPlayer();
  await openApp(page, player);
  await openTab(page, 'Profile');
  await getButton(page, 'Personal code').click();
  const previousPayload = await decodeQrCode(page);

  await getButton(page, 'Reset').click();
  await getButton(page, 'Get a new code').click();

  await expect(page.getByText('Your new code is ready.')).toBeVisible();
  const { token } = await api.sendRequest(player, 'GET /me/personal-code');
  expect(await decodeQrCode(page)).toBe(`player:${token}`);
  expect(previousPayload).not.toContain(token);
});
