import { screen, userEvent } from '@testing-library/react-native';

import { QrCodeScreen } from './QrCodeScreen';
import { buildPage, buildRegistration, renderScreen, setAppState } from '../../../../testing';

async function renderPass(registration = buildRegistration()) {
  const view = await renderScreen(QrCodeScreen, {
    params: { registrationId: registration.id },
    routes: { 'GET /me/registrations': buildPage([registration]) },
  });
  await screen.findByLabelText('Check-in QR code');
  return view;
}

test('the pass maximizes the brightness', async () => {
  const { services } = await renderPass();

  expect(services.controls.isBrightnessMaximized()).toBe(true);
});

test('closing the pass restores the brightness', async () => {
  const { services } = await renderPass();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(services.controls.isBrightnessMaximized()).toBe(false);
});

test('leaving the app restores the brightness', async () => {
  const { services } = await renderPass();

  await setAppState('background');

  expect(services.controls.isBrightnessMaximized()).toBe(false);
});

test('returning to the app maximizes the brightness again', async () => {
  const { services } = await renderPass();
  await setAppState('background');

  await setAppState('active');

  expect(services.controls.isBrightnessMaximized()).toBe(true);
});

test('a paid fee is shown as paid', async () => {
  await renderPass(buildRegistration({ feePaid: true }));

  expect(screen.getByText('$15 paid')).toBeOnTheScreen();
});

test('a registration that is no longer active has no code', async () => {
  await renderScreen(QrCodeScreen, { params: { registrationId: buildRegistration().id } });

  expect(await screen.findByText('This pass has expired')).toBeOnTheScreen();
});
