import { screen, userEvent } from '@testing-library/react-native';

import { OnboardingScreen } from './OnboardingScreen';
import { buildPlayer, renderScreen } from '../../../../testing';

// Android reports `denied` after the first denial, and would prompt again.
function renderOnboarding() {
  return renderScreen(OnboardingScreen, {
    user: buildPlayer({ displayName: null }),
    routes: { 'PATCH /me': buildPlayer() },
    serviceOptions: {
      permissions: { location: 'denied' },
      permissionResponses: { location: 'denied' },
    },
  });
}

async function submitDisplayName() {
  await userEvent.paste(screen.getByLabelText('Display name'), 'NovaFinch');
  await userEvent.press(screen.getByRole('button', { name: 'Find events' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests location permission on submit when the card was skipped', async () => {
  const { services } = await renderOnboarding();

  await submitDisplayName();

  expect(services.controls.getCalls('permissions.requestPermission')).toEqual([['location']]);
});

test('does not repeat a location request that was denied', async () => {
  const { services } = await renderOnboarding();
  await userEvent.press(screen.getByRole('button', { name: 'Allow' }));

  await submitDisplayName();

  expect(services.controls.getCalls('permissions.requestPermission')).toHaveLength(1);
});

test('saves the profile without location permission', async () => {
  const { api } = await renderOnboarding();

  await submitDisplayName();

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'NovaFinch' } }]);
});
