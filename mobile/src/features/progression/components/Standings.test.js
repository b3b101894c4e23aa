import { screen, userEvent } from '@testing-library/react-native';

import { Standings } from './Standings';
import { buildId, buildPage, buildPlayer, renderScreen } from '../../../../testing';
import { buildStanding } from '../../../../testing/progressionFixtures';

function buildStandings(playerCount) {
  return Array.from({ length: playerCount }, (_, index) =>
    buildStanding({ placement: index + 1, displayName: `Player ${index + 1}` }),
  );
}

function renderStandings(standings, options) {
  const eventId = buildId();
  return renderScreen(() => <Standings eventId={eventId} />, {
    routes: { 'GET /events/:id/standings': buildPage(standings) },
    routeNames: ['Report'],
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());

test('a standing is announced with its record and XP', async () => {
  await renderStandings([buildStanding({ wins: 4, losses: 1, draws: 0, xpAwarded: 290 })]);

  expect(
    await screen.findByLabelText('1st, Bramblejack, 4 wins, 1 loss, 0 draws, +290 XP'),
  ).toBeOnTheScreen();
});

test('the row of the signed-in player is marked', async () => {
  const user = buildPlayer();
  const ownStanding = buildStanding({ placement: 4, userId: user.id });

  await renderStandings([...buildStandings(3), ownStanding], { user });

  expect(await screen.findByLabelText(/^4th/)).toHaveTextContent(/You/);
});

test('the row of a player who placed far down is shown without scrolling', async () => {
  const standings = buildStandings(200);

  await renderStandings(standings, { user: buildPlayer({ id: standings[186].userId }) });

  expect(await screen.findByLabelText(/^187th/)).toBeOnTheScreen();
});

test('512 standings render only the visible rows', async () => {
  await renderStandings(buildStandings(512));

  expect((await screen.findAllByText(/^Player \d+$/)).length).toBeLessThan(40);
});

test('a photo in the standings can be reported', async () => {
  const standing = buildStanding({ avatarUrl: '/avatars/1' });
  const { navigation } = await renderStandings([standing]);
  await userEvent.press(await screen.findByRole('button', { name: /Bramblejack/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Report photo' }));

  expect(navigation.getCurrentRoute().params).toMatchObject({
    targetType: 'player_photo',
    userId: standing.userId,
  });
});

test('a guest cannot be reported', async () => {
  await renderStandings([buildStanding({ userId: null, isGuest: true })]);

  await screen.findByLabelText('1st, Bramblejack, guest');

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('an event that was finalized without players says that it has no results', async () => {
  await renderStandings([]);

  expect(await screen.findByText('This event finished without results.')).toBeOnTheScreen();
});
