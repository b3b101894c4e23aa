import { expect, openApp, setAirplaneMode, test } from '../support';
import { createOpenEvent } from '../support/counter';
import { getButton, openTab } from '../support/pageActions';
import { skipCelebrations } from '../support/player';
import { holdRequests } from '../support/requestFaults';

const PLAYER_NAMES = [
  'Bramblejack',
  'Александра Волкова',
  'mothlight',
  'TopdeckTadhg',
  'NovaFinch',
  'Emberwick',
  '山田 太郎',
  'SirScoopsalotTheUnready',
];
const EVENTS = [
  { gameId: 'kill-team', title: 'Friday Skirmish', startsInHours: 1, playerIndexes: [0, 4, 1] },
  { gameId: 'catan', title: 'Harbour League', startsInHours: 1.2, playerIndexes: [1, 2, 4, 0] },
  { startsInHours: 1.4, playerIndexes: [0, 1, 2, 3, 4, 5, 6, 7] },
];

/** Returns a player with results in three games. */
async function createExperiencedPlayer(api) {
  const organizer = await api.createOrganizer();
  const players = await Promise.all(
    PLAYER_NAMES.map(displayName => api.createPlayer({ displayName })),
  );
  for (const { playerIndexes, ...fields } of EVENTS) {
    const event = await api.createEvent(organizer, fields);
    const registrations = await Promise.all(
      playerIndexes.map(index => api.registerPlayer(players[index], event)),
    );
    await api.completeEvent(organizer, event, registrations);
  }
  await api.sendRequest(players[5], 'POST /me/deletion');
  return players[4];
}

test('the celebration, profile, leaderboard, history and standings', async ({
  api,
  page,
  reviewScreen,
}) => {
  test.slow();
  await openApp(page, await createExperiencedPlayer(api));
  await openTab(page, 'My events');
  await getButton(page, 'Continue').click();
  await expect(page.getByText(/Nice range/)).toBeVisible();
  await reviewScreen('badge-earned');

  await getButton(page, 'See all badges').click();
  const rankRow = page.getByRole('button', { name: 'Magic: The Gathering' });
  await expect(rankRow).toBeVisible();
  await reviewScreen('profile');

  await page.getByRole('button', { name: /^5 events/ }).click();
  await expect(page.getByText('Locked, 3 of 5')).toBeVisible();
  await reviewScreen('badge-details');

  await getButton(page, 'Close').click();
  await rankRow.click();
  await expect(page.getByLabel(/^Rank 1,/)).toBeVisible();
  await reviewScreen('leaderboard');

  await getButton(page, 'Back').click();
  await openTab(page, 'My events');
  await openTab(page, 'History');
  await expect(page.getByText('5th of 8')).toBeVisible();
  await reviewScreen('history');

  await page.getByRole('button', { name: 'Modern Showdown' }).click();
  await expect(page.getByText('Deleted player')).toBeVisible();
  await reviewScreen('standings');

  await openTab(page, 'Details');
  await expect(page.getByText('Finished')).toBeVisible();
  await reviewScreen('event-detail-finished');
});

test('a new profile, its personal code and its photo', async ({ api, page, reviewScreen }) => {
  await openApp(page, await api.createPlayer({ displayName: 'Александра Волкова-Брук' }));
  await openTab(page, 'Profile');
  await expect(page.getByText('Not ranked yet')).toBeVisible();
  await reviewScreen('profile-new');

  await getButton(page, 'Personal code').click();
  await expect(page.getByLabel('Personal QR code')).toBeVisible();
  await reviewScreen('personal-code');

  await getButton(page, 'Close').click();
  await getButton(page, 'Change profile photo').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await reviewScreen('photo-menu');

  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await reviewScreen('avatar-camera');
});

test('the profile while loading and offline, and a blocked camera', async ({
  api,
  page,
  reviewScreen,
}) => {
  const releaseRequests = await holdRequests(page, /api\/me\/(progress|badges|ranks)/);
  await openApp(page, await api.createPlayer(), { permissions: { camera: 'blocked' } });
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Badges' })).toBeVisible();
  await reviewScreen('profile-loading');

  releaseRequests();
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await reviewScreen('avatar-camera-blocked');

  await getButton(page, 'Close').click();
  await expect(page.getByText('Not ranked yet')).toBeVisible();
  await setAirplaneMode(page, true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await reviewScreen('profile-offline');
});

test('the lists while loading, and with the player far down', async ({
  api,
  page,
  reviewScreen,
}) => {
  test.slow();
  const { organizer, event, players, registrations } = await createOpenEvent(
    api,
    Array.from({ length: 53 }, (_, index) => PLAYER_NAMES.at(-1 - (index % PLAYER_NAMES.length))),
    { capacity: 64 },
  );
  await api.completeEvent(organizer, event, registrations);
  await skipCelebrations(api, players.at(-1));
  await openApp(page, players.at(-1));

  async function reviewSkeleton(name, url, openScreen) {
    const releaseRequests = await holdRequests(page, url);
    await openScreen();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await reviewScreen(`${name}-loading`);
    releaseRequests();
  }

  await reviewSkeleton('history', /api\/me\/history/, async () => {
    await openTab(page, 'My events');
    await openTab(page, 'History');
  });
  await reviewSkeleton('standings', /api\/.*standings/, () =>
    page.getByRole('button', { name: event.title }).click(),
  );
  await expect(page.getByLabel(/^53rd/)).toBeInViewport();
  await reviewScreen('standings-pinned');

  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await reviewSkeleton('leaderboard', /api\/.*leaderboard/, () =>
    page.getByRole('button', { name: 'Magic: The Gathering' }).click(),
  );
  await expect(page.getByLabel(/^Rank 53,/)).toBeInViewport();
  await reviewScreen('leaderboard-pinned');
});

test('the personal code while loading', async ({ api, page, reviewScreen }) => {
  await holdRequests(page, '**/api/me/personal-code');
  await openApp(page, await api.createPlayer());
  await openTab(page, 'Profile');
  await getButton(page, 'Personal code').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen('pass-loading');
});
