import { expect, openApp, setAirplaneMode, test } from '../support';
import { signIn } from '../support/accountSteps';
import { fillField, getButton } from '../support/pageActions';

test('sign-in states', async ({ page, reviewScreen }) => {
  await openApp(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await reviewScreen('sign-in');

  await signIn(page, { email: 'nova@example.com' });
  await expect(page.getByRole('alert')).toBeVisible();
  await reviewScreen('sign-in-error');

  await setAirplaneMode(page, true);
  await expect(page.getByRole('alert').getByText(/^Offline/)).toBeVisible();
  await reviewScreen('sign-in-offline');
});

test('sign-up states', async ({ page, reviewScreen }) => {
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await reviewScreen('role-choice');

  await getButton(page, 'Continue').click();
  await fillField(page, 'Email', 'nova@example');
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await reviewScreen('create-account-invalid');
});

test('password reset states', async ({ page, reviewScreen }) => {
  await openApp(page);
  await fillField(page, 'Email', 'nova@example.com');
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await reviewScreen('forgot-password');

  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', '123456');
  await fillField(page, 'New password', 'a different password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await reviewScreen('reset-password-error');
});

test('first launch of a session with no network', async ({ page, api, reviewScreen }) => {
  await openApp(page, await api.createPlayer(), { isOnline: false });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await reviewScreen('launch-offline');
});
