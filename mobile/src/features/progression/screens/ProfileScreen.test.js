import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ProfileScreen } from './ProfileScreen';
import { buildErrorResponse, buildPage, renderScreen } from '../../../../testing';
import { buildBadge, buildProgress } from '../../../../testing/progressionFixtures';

function renderProfile({ badges = [buildBadge()], routes } = {}) {
  return renderScreen(ProfileScreen, {
    routeNames: ['BadgeEarned'],
    routes: { 'GET /me/progress': buildProgress(), 'GET /me/badges': buildPage(badges), ...routes },
  });
}

async function openPhotoMenu() {
  await userEvent.press(await screen.findByRole('button', { name: 'Change profile photo' }));
}

test('the XP bar measures the progress within the current level', async () => {
  await renderProfile();

  expect(
    await screen.findByRole('progressbar', { name: 'Progress to level 6' }),
  ).toHaveAccessibilityValue({ now: 60 });
  expect(screen.getByText('360 XP to level 6')).toBeOnTheScreen();
});

test('a locked badge shows its progress', async () => {
  const badge = buildBadge({
    id: 'twenty-five-events',
    name: '25 events',
    earnedAt: null,
    progress: 12,
    target: 25,
  });

  await renderProfile({ badges: [badge] });

  expect(
    await screen.findByRole('button', { name: '25 events, Locked, 12 of 25' }),
  ).toHaveTextContent(/12\/25/);
});

test('an unseen badge opens its celebration', async () => {
  const { navigation } = await renderProfile({ badges: [buildBadge({ isSeen: false })] });

  await waitFor(() =>
    expect(navigation.getCurrentRoute().params).toEqual({ badgeId: 'first-tournament' }),
  );
});

test('without a position the ranks ask for one', async () => {
  const { api } = await renderProfile();

  expect(await screen.findByText('Where do you play?')).toBeOnTheScreen();
  expect(api.getRequests('GET /me/ranks')).toEqual([]);
});

test('a rejected upload shows the message of the server', async () => {
  const errorResponse = buildErrorResponse(413, { message: 'That photo is too large.' });
  const { services } = await renderProfile({ routes: { 'PUT /me/avatar': errorResponse } });
  services.controls.setNextImage({ name: 'large.jpg', type: 'image/jpeg', text: 'photo' });
  await openPhotoMenu();

  await userEvent.press(screen.getByRole('button', { name: 'Choose from gallery' }));

  expect(await screen.findByText('That photo is too large.')).toBeOnTheScreen();
});

test('cancelling the gallery uploads nothing', async () => {
  const { api, services } = await renderProfile();
  services.controls.setNextImage(null);
  await openPhotoMenu();

  await userEvent.press(screen.getByRole('button', { name: 'Choose from gallery' }));

  expect(api.getRequests('PUT /me/avatar')).toEqual([]);
  expect(api.getRequests('DELETE /me/avatar')).toEqual([]);
});

test('the photo cannot be changed offline', async () => {
  const { setOnline } = await renderProfile();
  await screen.findByText('Level 5');
  await setOnline(false);

  await openPhotoMenu();

  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeDisabled();
});
