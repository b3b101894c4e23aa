import { decodeQrCode, expect, openApp, test } from './support';
import {
  createOpenEvent,
  createRunningEvent,
  fetchRegistrations,
  getScanResult,
  openEventManagement,
  scanCode,
} from './support/counter';
import { getVisibleText, pressButton, pressDialogButton } from './support/pageActions';
import { dropNextResponse } from './support/requestFaults';

const FULL_EVENT_NAMES = ['NovaFinch', 'Quillon', 'Emberwick'];

function getPlayerRow(page, displayName) {
  return page.getByRole('button', { name: new RegExp(`^${displayName}`) });
}

async function choosePlayerAction(page, displayName, actionName) {
  await getPlayerRow(page, displayName).click();
  await pressDialogButton(page, actionName);
}

async function chooseEventAction(page, actionName) {
  await pressButton(page, 'Event actions');
  await pressDialogButton(page, actionName);
}

async function addGuest(page, displayName) {
  await pressButton(page, 'Add walk-in');
  await page.getByLabel('Guest’s name').fill(displayName);
  await pressButton(page, 'Add guest');
}

async function fetchLatestNotification(api, player) {
  return (await api.sendRequest(player, 'GET /me/notifications')).items[0];
}

test('a new registration appears in the list without a refresh', async ({ api, page }) => {
  const { organizer, event } = await createOpenEvent(api, []);
  await openEventManagement(page, organizer);
  await expect(page.getByText('No players yet')).toBeVisible();

  await api.createRegisteredPlayers(event, ['NovaFinch']);

  await expect(getPlayerRow(page, 'NovaFinch')).toContainText('Not here yet');
});

test('a guest is added by name and checked in', async ({ api, page }) => {
  const { organizer } = await createOpenEvent(api, []);
  await openEventManagement(page, organizer);

  await addGuest(page, 'Ada Lovelace');

  await expect(getPlayerRow(page, 'Ada Lovelace')).toContainText('Walk-in');
});

test('a guest is added once when the response is lost and the request is retried', async ({
  api,
  page,
}) => {
  const { organizer } = await createOpenEvent(api, []);
  await openEventManagement(page, organizer);
  await dropNextResponse(page, 'POST', '**/api/events/*/guests');
  await addGuest(page, 'Ada Lovelace');
  await expect(page.getByRole('dialog')).toContainText('Can’t reach Turnout');

  await pressButton(page, 'Add guest');

  await expect(page.getByText('Ada Lovelace is checked in')).toBeVisible();
  await expect(getPlayerRow(page, 'Ada Lovelace Walk-in')).toHaveCount(1);
});

test('a walk-in to a full event gets the raised seat ahead of the waitlist', async ({
  api,
  page,
}) => {
  const { organizer } = await createOpenEvent(api, FULL_EVENT_NAMES, { capacity: 2 });
  await openEventManagement(page, organizer);
  await addGuest(page, 'Ada Lovelace');

  await pressDialogButton(page, 'Raise capacity');

  await expect(getPlayerRow(page, 'Ada Lovelace')).toContainText('Walk-in');
  await expect(getPlayerRow(page, 'Emberwick')).toContainText('Waitlist #1');
});

test("scanning the personal code on a player's profile adds their account", async ({
  api,
  page,
  createDevice,
}) => {
  const scenario = await createOpenEvent(api, []);
  const player = await api.createPlayer();
  const playerPage = await createDevice();
  await openApp(playerPage, player);
  await playerPage.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(playerPage, 'Personal code');
  await openEventManagement(page, scenario.organizer);
  await pressButton(page, 'Add walk-in');
  await pressDialogButton(page, /^Scan a personal code/);

  await scanCode(page, await decodeQrCode(playerPage));

  await expect(getScanResult(page)).toContainText('NovaFinch');
  expect(await fetchRegistrations(api, scenario)).toMatchObject({
    NovaFinch: { userId: player.id, status: 'checked_in' },
  });
});

test('a check-in is undone', async ({ api, page }) => {
  const { organizer } = await createRunningEvent(api, ['NovaFinch']);
  await openEventManagement(page, organizer);

  await choosePlayerAction(page, 'NovaFinch', 'Undo check-in');

  await expect(getPlayerRow(page, 'NovaFinch')).toContainText('Not here yet');
});

test('a fee is marked as paid', async ({ api, page }) => {
  const { organizer } = await createOpenEvent(api, ['NovaFinch']);
  await openEventManagement(page, organizer);

  await choosePlayerAction(page, 'NovaFinch', 'Mark $15 fee as paid');

  await expect(getPlayerRow(page, 'NovaFinch')).toContainText('Paid');
});

test('a removed player leaves the list and is notified', async ({ api, page }) => {
  const { organizer, players } = await createOpenEvent(api, ['NovaFinch']);
  await openEventManagement(page, organizer);

  await choosePlayerAction(page, 'NovaFinch', 'Remove from event');
  await pressDialogButton(page, 'Remove player');

  await expect(page.getByText('No players yet')).toBeVisible();
  expect(await fetchLatestNotification(api, players[0])).toMatchObject({
    type: 'registration_removed',
  });
});

test('a waitlisted player who is present is admitted', async ({ api, page }) => {
  const { organizer } = await createOpenEvent(api, FULL_EVENT_NAMES, { capacity: 2 });
  await openEventManagement(page, organizer);

  await pressButton(page, 'Admit Emberwick');
  await pressDialogButton(page, 'Raise capacity');

  await expect(getPlayerRow(page, 'Emberwick')).toContainText('Checked in');
});

test("an announcement reaches the event's players", async ({ api, page }) => {
  const { organizer, players } = await createOpenEvent(api, ['NovaFinch']);
  await openEventManagement(page, organizer);
  await chooseEventAction(page, 'Send an announcement');

  await page.getByLabel('Message').fill('Use the side entrance.');
  await pressButton(page, 'Send announcement');

  await expect(getVisibleText(page, 'Sent to 1 player')).toBeVisible();
  expect(await fetchLatestNotification(api, players[0])).toMatchObject({
    body: 'Use the side entrance.',
  });
});

test('the registration list is mailed as a CSV file', async ({ api, page }) => {
  const { organizer } = await createOpenEvent(api, ['NovaFinch']);
  const [confirmationMail] = await api.getMail(organizer.email);
  const [code] = confirmationMail.text.match(/\b\d{6}\b/);
  await api.sendRequest(organizer, 'POST /auth/email-confirmation', { code });
  await openEventManagement(page, organizer);

  await chooseEventAction(page, 'Email the registration list');

  await expect(getVisibleText(page, 'A CSV file is on its way')).toBeVisible();
  const { attachment } = (await api.getMail(organizer.email)).at(-1);
  expect(attachment.content).toContain('NovaFinch');
});
