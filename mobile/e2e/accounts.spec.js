import { callControl, expect, openApp, test } from './support';
import { openSettings, readMailedCode, signIn } from './support/accountSteps';
import { fillField, getButton } from './support/pageActions';

const getReminders = page => callControl(page, 'getScheduledNotifications');

async function deleteAccount(page) {
  await getButton(page, 'Delete my account').click();
  await getButton(page.getByRole('dialog'), 'Delete my account').click();
}

/** Opens Settings as a player who is registered for an event in two days. */
async function openRegisteredPlayerSettings(page, api) {
  const event = await api.createEvent(await api.createOrganizer());
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  await openApp(page, player);
  await openSettings(page);
  await expect.poll(() => getReminders(page)).toHaveLength(2);
  return { event, player };
}

test('deleting an account signs out and shows "Deleted player" in past standings', async ({
  page,
  api,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, { startsInHours: 1 });
  const [player, opponent] = await api.createRegisteredPlayers(event, ['NovaFinch', 'Quillon']);
  await api.completeEvent(organizer, event, [player.registration, opponent.registration]);
  await page.addLocatorHandler(getButton(page, 'Continue'), button => button.click(), {
    noWaitAfter: true,
  });
  await openApp(page, player);
  await openSettings(page);

  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await signIn(page, opponent);
  await callControl(page, 'pressNotification', { type: 'results_published', eventId: event.id });
  await expect(page.getByText('Deleted player')).toBeVisible();
  await expect(page.getByText('NovaFinch')).toHaveCount(0);
});

test('deleting a store’s only organizer cancels its event', async ({ page, api }) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer);
  const [player] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  await openApp(page, organizer);
  await openSettings(page, 'Store');

  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await api.sendRequest(player, `GET /events/${event.id}`)).toMatchObject({
    state: 'cancelled',
  });
});

test('a second account on one phone gets nothing of the first', async ({ page, api }) => {
  const { player } = await openRegisteredPlayerSettings(page, api);
  await getButton(page, 'Sign out').click();

  await signIn(page, await api.createPlayer({ displayName: 'Quillon' }));
  await page.getByRole('tab', { name: 'My events' }).click();

  const getDeviceStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(getDeviceStorage).toContain('Quillon');
  await expect(getButton(page, /Show QR/)).toHaveCount(0);
  expect(await getReminders(page)).toEqual([]);
  for (const value of [player.email, player.displayName, player.registration.checkInToken]) {
    expect(await getDeviceStorage()).not.toContain(value);
  }
});

test('turning off the 24 hour reminder leaves the 2 hour one', async ({ page, api }) => {
  const { event } = await openRegisteredPlayerSettings(page, api);

  await page.getByRole('switch', { name: '24 hours before' }).click();

  const expectedDate = new Date(Date.parse(event.startsAt) - 2 * 3_600_000).toISOString();
  await expect.poll(() => getReminders(page)).toMatchObject([{ date: expectedDate }]);
});

test('the calendar subscription lists the player’s registration', async ({ page, api }) => {
  await openRegisteredPlayerSettings(page, api);
  await getButton(page, 'Calendar subscription').click();

  await getButton(page, 'Add to my calendar').click();

  const [[url]] = await callControl(page, 'getCalls', 'links.openUrl');
  const response = await page.request.get(url.replace(/^webcal:/, 'http:'));
  expect(await response.text()).toContain('SUMMARY:Modern Showdown');
});

test('resetting the calendar link disables the previous one', async ({ page, api }) => {
  await openRegisteredPlayerSettings(page, api);
  await getButton(page, 'Calendar subscription').click();
  const link = page.getByText(/\.ics$/);
  const previousUrl = await link.textContent();

  await getButton(page, 'Reset link').click();
  await getButton(page.getByRole('dialog'), 'Reset link').click();

  await expect(link).not.toHaveText(previousUrl);
  expect((await page.request.get(previousUrl)).status()).toBe(404);
});

test('"Email me my data" mails a JSON file', async ({ page, api }) => {
  const player = await api.createPlayer();
  const code = await readMailedCode(api, player.email);
  await api.sendRequest(player, 'POST /auth/email-confirmation', { code });
  await openApp(page, player);
  await openSettings(page);

  await getButton(page, 'Email me my data').click();

  await expect(page.getByText('Your data is on its way')).toBeVisible();
  const messages = await api.getMail(player.email);
  expect(messages.at(-1).attachment.filename).toMatch(/\.json$/);
});

test('Settings shows a changed display name', async ({ page, api }) => {
  await openRegisteredPlayerSettings(page, api);
  await getButton(page, /^Display name/).click();

  await fillField(page, 'Display name', '  Zoë Quill ');
  await getButton(page, 'Save name').click();

  await expect(getButton(page, 'Display name Zoë Quill')).toBeVisible();
});

test('Settings counts a newly chosen favourite game', async ({ page, api }) => {
  await openRegisteredPlayerSettings(page, api);
  await getButton(page, /^Favourite games/).click();

  await page.getByText('Catan', { exact: true }).click();
  await getButton(page, 'Save games').click();

  await expect(getButton(page, 'Favourite games 1')).toBeVisible();
});

test('the Light appearance overrides a dark system theme', async ({ page, api }) => {
  await openRegisteredPlayerSettings(page, api);

  await page.getByRole('radio', { name: 'Light' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(17, 17, 17)',
  );
});

test('a background fetch erases a removed organizer’s saved tokens', async ({ page, api }) => {
  const owner = await api.createOrganizer();
  const event = await api.createEvent(owner, { startsInHours: 1 });
  const [{ registration }] = await api.createRegisteredPlayers(event, ['NovaFinch']);
  const staffMember = await api.createAccount('organizer');
  const { code } = await api.sendRequest(owner, `POST /stores/${owner.storeId}/invitations`);
  await api.sendRequest(staffMember, 'POST /me/store-membership', { code });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, staffMember);
  await getButton(page, 'Scan QR').click();
  await expect.poll(readStorage).toContain(registration.checkInToken);
  await api.sendRequest(owner, `DELETE /stores/${owner.storeId}/staff/${staffMember.id}`);

  await callControl(page, 'runBackgroundFetch');

  await expect(page.getByRole('heading', { name: 'Set up your store' })).toBeVisible();
  expect(await readStorage()).not.toContain(registration.checkInToken);
});
