import { PNG } from 'pngjs';

import { callControl, expect, openApp, setAirplaneMode, test } from './support';
import { createOpenEvent } from './support/counter';
import { getButton, openTab } from './support/pageActions';
import { openEvent, skipCelebrations, waitUntilSaved } from './support/player';

async function createTwoPlayerEvent(api) {
  const { organizer, event, players, registrations } = await createOpenEvent(api, [
    'Bramblejack',
    'NovaFinch',
  ]);
  return {
    event,
    player: players[1],
    finalizeEvent: () => api.completeEvent(organizer, event, registrations),
  };
}

/** Returns a player who came second of two and has seen their badge. */
async function createRankedPlayer(api) {
  const { player, finalizeEvent } = await createTwoPlayerEvent(api);
  await finalizeEvent();
  await skipCelebrations(api, player);
  return player;
}

async function choosePhotoAction(page, name) {
  await openTab(page, 'Profile');
  await getButton(page, 'Change profile photo').click();
  await getButton(page, name).click();
}

const getAvatarImage = page => getButton(page, 'Change profile photo').locator('img');

test('the standings appear without a refresh when the store finalizes', async ({ api, page }) => {
  const { event, player, finalizeEvent } = await createTwoPlayerEvent(api);
  await openEvent(page, player, event);
  await expect(getButton(page, 'Show QR')).toBeVisible();

  await finalizeEvent();

  await expect(page.getByLabel(/^1st, Bramblejack.*\+70 XP$/)).toBeVisible();
});

test('History shows the placement and XP', async ({ api, page }) => {
  await openApp(page, await createRankedPlayer(api));

  await openTab(page, 'My events');
  await openTab(page, 'History');

  await expect(
    page.getByRole('button', { name: /Modern Showdown.*2nd of 2 \+60 XP/ }),
  ).toBeVisible();
});

test('a badge is celebrated once, also across devices', async ({ api, createDevice, page }) => {
  const { player, finalizeEvent } = await createTwoPlayerEvent(api);
  await openApp(page, player);
  await openTab(page, 'Profile');
  await finalizeEvent();
  await expect(page.getByRole('heading', { name: 'First Tournament' })).toBeVisible();
  await getButton(page, 'Continue').click();

  const secondPage = await createDevice();
  await openApp(secondPage, player);
  await openTab(secondPage, 'Profile');

  for (const device of [page, secondPage]) {
    await getButton(device, 'First Tournament, earned').click();
    await expect(device.getByText('Badge earned')).toBeHidden();
  }
});

test('a rank opens the top 50 of its game', async ({ api, page }) => {
  await openApp(page, await createRankedPlayer(api));
  await openTab(page, 'Profile');

  await page.getByRole('button', { name: /Magic: The Gathering.*#2 of 2/ }).click();

  await expect(page.getByLabel('Rank 1, Bramblejack, level 1, 70 XP')).toBeVisible();
});

test('a profile that was never opened shows after a cold start in airplane mode', async ({
  api,
  page,
}) => {
  await openApp(page, await createRankedPlayer(api));
  await waitUntilSaved(page, 'nextLevelXp');
  await waitUntilSaved(page, 'first-tournament');
  await setAirplaneMode(page, true);
  await page.reload();

  await openTab(page, 'Profile');

  await expect(page.getByText('40 XP to level 2')).toBeVisible();
});

test('a gallery picture becomes a 512 px avatar', async ({ api, page }) => {
  const base64 = PNG.sync.write(new PNG({ width: 900, height: 600 })).toString('base64');
  await openApp(page, await api.createPlayer());
  await callControl(page, 'setNextImage', { name: 'photo.png', type: 'image/png', base64 });

  await choosePhotoAction(page, 'Choose from gallery');

  await expect(getAvatarImage(page)).toHaveJSProperty('naturalWidth', 512);
});

test('an avatar from the camera can be removed', async ({ api, page }) => {
  await openApp(page, await api.createPlayer());
  await choosePhotoAction(page, 'Take a photo');
  await getButton(page, 'Take photo').click();
  await expect(getAvatarImage(page)).toHaveCount(1);

  await choosePhotoAction(page, 'Remove photo');

  await expect(getAvatarImage(page)).toHaveCount(0);
});

test('a player reports a name from the standings', async ({ api, page }) => {
  await openApp(page, await createRankedPlayer(api));
  await openTab(page, 'My events');
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Modern Showdown' }).click();

  await page.getByRole('button', { name: 'Bramblejack' }).click();
  await getButton(page, 'Report name').click();
  await page.getByRole('radio', { name: 'Offensive or hateful' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Thanks. We’ll look into it.')).toBeVisible();
});
