import { expect, openApp, test, TEST_PASSWORD } from './support';
import { PHONE_VIEWPORT } from './support/viewports';

const ADMIN_EMAIL = 'admin@example.com';
const MARKUP_NAME = '<script>alert(1)</script>';

test.use({ viewport: { width: 1100, height: 800 } });

async function signInAsAdmin(page, apiServer) {
  apiServer.runCommand(['create-admin', ADMIN_EMAIL, '--password', TEST_PASSWORD]);
  await page.goto(`${apiServer.url}/admin`);
  await page.getByLabel('Email').fill(ADMIN_EMAIL);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Stores', exact: true })).toBeVisible();
}

test('a player sees the event of a store once an admin approves it', async ({
  page,
  api,
  apiServer,
  createDevice,
}) => {
  await api.createEvent(await api.createOrganizer({ isApproved: false }));
  const phone = await createDevice();
  await phone.setViewportSize(PHONE_VIEWPORT);
  await openApp(phone, await api.createPlayer());
  await expect(phone.getByText('No events match')).toBeVisible();

  await signInAsAdmin(page, apiServer);
  await page.getByRole('link', { name: 'Sleeve & Shuffle' }).click();
  await page.getByRole('button', { name: 'Approve store' }).click();
  await expect(page.getByRole('status')).toHaveText('Store approved.');

  await phone.reload();
  await expect(phone.getByText('Modern Showdown')).toBeVisible();
});

test('markup in a store name shows as text in pages and mail', async ({
  page,
  api,
  apiServer,
  createDevice,
  reviewScreen,
}) => {
  const organizer = await api.createOrganizer({ isApproved: false, name: MARKUP_NAME });
  const [codeMail] = await api.getMail(organizer.email);
  const [code] = codeMail.text.match(/^\d{6}$/m);
  await api.sendRequest(organizer, 'POST /auth/email-confirmation', { code });

  await signInAsAdmin(page, apiServer);
  await page.getByRole('link', { name: MARKUP_NAME }).click();
  await expect(page.getByRole('heading', { name: MARKUP_NAME })).toBeVisible();
  await page.getByRole('button', { name: 'Approve store' }).click();
  await expect(page.getByRole('status')).toBeVisible();

  const [, approvalMail] = await api.getMail(organizer.email);
  const mailClient = await createDevice();
  await mailClient.setContent(approvalMail.html);
  await expect(mailClient.getByText(MARKUP_NAME)).toBeVisible();
  await mailClient.setContent(codeMail.html);
  await reviewScreen('mail-code', mailClient);
});

test('an admin suspends and restores a store', async ({ page, api, apiServer, reviewScreen }) => {
  await api.createOrganizer({ isApproved: false, name: 'The Copper Meeple' });
  await api.createOrganizer({ isApproved: false, name: 'カードショップ ひだまり' });
  await api.createEvent(await api.createOrganizer());
  await signInAsAdmin(page, apiServer);
  await reviewScreen('admin-stores');

  await page.getByRole('link', { name: 'Approved' }).click();
  await page.getByRole('link', { name: 'Sleeve & Shuffle' }).click();
  await expect(page.getByText('Modern Showdown')).toBeVisible();
  await reviewScreen('admin-store');
  await page.getByRole('button', { name: 'Suspend store' }).click();
  await page.getByLabel('Reason').fill('The address is a car park.');
  await reviewScreen('admin-store-suspension');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend store' }).click();
  await expect(page.getByRole('status')).toHaveText('Store suspended.');
  await page.getByRole('button', { name: 'Restore store' }).click();
  await expect(page.getByRole('status')).toHaveText('Store restored.');

  await page.getByRole('link', { name: 'Activity' }).click();
  await expect(page.getByRole('listitem')).toContainText(['Store restored', 'Store suspended']);
  await reviewScreen('admin-activity');
});

test('an admin renames a game', async ({ page, api, apiServer, reviewScreen }) => {
  await signInAsAdmin(page, apiServer);
  await page.getByRole('link', { name: 'Games' }).click();
  await expect(page.getByRole('link', { name: 'Next' })).toBeVisible();
  await reviewScreen('admin-games');

  await page.getByRole('link', { name: 'Catan', exact: true }).click();
  await page.getByLabel('Name').fill('magic: the gathering');
  await page.getByRole('button', { name: 'Save game' }).click();
  await expect(page.getByRole('alert')).toHaveText('That game is already in the list.');
  await reviewScreen('admin-game');
  await page.getByLabel('Name').fill('Catan Classic');
  await page.getByRole('button', { name: 'Save game' }).click();
  await expect(page.getByRole('status')).toHaveText('Game edited.');

  const { items } = await api.sendRequest(await api.createPlayer(), 'GET /games');
  expect(items.map(game => game.name)).toContain('Catan Classic');
});

test('an admin resets a reported name and dismisses another report', async ({
  page,
  api,
  apiServer,
  reviewScreen,
}) => {
  const event = await api.createEvent(await api.createOrganizer());
  const reporter = await api.createPlayer();
  const player = await api.createPlayer({ displayName: 'Turnout Staff' });
  for (const report of [
    { targetType: 'event', eventId: event.id, reason: 'The prizes are not as described.' },
    { targetType: 'player_name', userId: player.id, reason: 'Pretends to work for you.' },
  ]) {
    await api.sendRequest(reporter, 'POST /reports', report);
  }
  await signInAsAdmin(page, apiServer);
  await page.getByRole('link', { name: 'Reports' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await reviewScreen('admin-reports');

  await page.getByRole('button', { name: 'Reset name' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset name' }).click();
  await expect(page.getByRole('status')).toHaveText('Player name reset.');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText('No open reports')).toBeVisible();
  expect((await api.sendRequest(player, 'GET /me')).displayName).toBeNull();
  await reviewScreen('admin-reports-empty');
});

test('a player deletes their account without the app', async ({
  page,
  api,
  apiServer,
  reviewScreen,
}) => {
  const player = await api.createPlayer();
  await page.goto(`${apiServer.url}/delete-account`);
  await page.getByLabel('Email').fill(player.email);
  await reviewScreen('public-deletion');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  const [, mail] = await api.getMail(player.email);
  await page.getByLabel('Code').fill(mail.text.match(/^\d{6}$/m)[0]);
  await reviewScreen('public-deletion-code');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(api.sendRequest(player, 'GET /me')).rejects.toThrow('status=401');
});

test('pages that need no session are accessible', async ({ page, apiServer, reviewScreen }) => {
  for (const [path, heading] of [
    ['privacy', 'Privacy'],
    ['support', 'Support'],
    ['admin', 'Back office'],
    ['unknown', 'Page not found'],
  ]) {
    await page.goto(`${apiServer.url}/${path}`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
    await reviewScreen(`public-${path}`);
  }
});
