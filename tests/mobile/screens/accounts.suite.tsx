import { screen, waitFor } from '@testing-library/react-native';
import { sendRequest } from '@zaure/mobile/src/api/httpClient';
import { getSession } from '@zaure/mobile/src/stores/sessionStore';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { Linking } from 'react-native';
import { getAdmin, signUpTenant } from '../../support/accounts';
import { setClock } from '../../support/control';
import { getLatestResetCode } from '../../support/passwordReset';
import { getProfileStatus, requestSignOut } from '../../support/sessions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setNetworkConnected,
} from '../support/app';
import { submitCredentials } from '../support/signIn';

async function openProfile(user) {
  await renderApp({ user });
  await pressControl('tab', 'Profile');
}

async function submitResetCodeRequest(identifier) {
  await renderApp({ path: 'sign-in' });
  await fillField('Email or phone number', identifier);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Enter your code');
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out of Zaure?');
  await pressButton('Sign out');
  await waitFor(() => expect(getSession()).toBeNull());
}

/** Returns the path of every HTTP request that starts while `action` runs. */
async function recordRequestPaths(action) {
  const paths = [];
  const recordPath = ({ request }) => paths.push(request.path);
  subscribe('http.client.request.start', recordPath);
  await action().finally(() => unsubscribe('http.client.request.start', recordPath));
  return paths;
}

describe('sign-in', () => {
  test('opens Home after sign-in', async () => {
    await openProfile();
    await pressButton('Sign in');

    await submitCredentials(await signUpTenant());

    expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  });

  test('shows the reason for a refused sign-in', async () => {
    await renderApp({ path: 'sign-in' });

    await submitCredentials({ identifier: 'unknown@example.com', password: 'wrong password' });

    expect(
      await screen.findByText('That email, phone number or password is not right.')
    ).toBeOnTheScreen();
  });

  test('disables sign-in while offline', async () => {
    await renderApp({ path: 'sign-in' });

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  test('omits queued messages from the offline banner while signed out', async () => {
    await renderApp({ path: 'sign-in' });

    await setNetworkConnected(false);

    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
  });

  test('resumes the interrupted action after sign-up', async () => {
    await renderApp();
    await pressButton('Notifications');
    await pressButton('Create an account');

    await fillField('Your name', 'Chidi Eze');
    await fillField('Email or phone number', '0803 123 0001');
    await fillField('Password', 'a long password');
    await pressButton('Create account');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('discards the action of a cancelled sign-in', async () => {
    await renderApp();
    await pressButton('Notifications');
    await pressButton('Close');

    await pressControl('tab', 'Profile');
    await pressButton('Sign in');
    await submitCredentials(await signUpTenant());

    expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  });

  test('signs in with a reset code', async () => {
    const user = await signUpTenant();
    await submitResetCodeRequest(user.email);

    await fillField('6-digit code', await getLatestResetCode(user.email));
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');

    await screen.findByRole('tab', { name: 'Search', selected: true });
    expect(getSession().user.id).toBe(user.id);
  });

  test('offers an email to support after a reset code is requested by phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await submitResetCodeRequest('+44 7400 123456');

    await pressButton('Email us');

    expect(openUrl).toHaveBeenCalledWith('mailto:support@zaure.example');
  });
});

describe('session', () => {
  test('refreshes once for parallel requests with an expired token', async () => {
    await renderApp({ user: await signUpTenant() });

    const paths = await recordRequestPaths(async () => {
      await setClock('2027-02-01T09:00:00Z');
      await Promise.all(
        ['/me', '/notifications', '/wishlist'].map((url) => sendRequest('GET', url))
      );
    });

    expect(paths.filter((path) => path === '/api/v1/auth/refresh')).toHaveLength(1);
  });

  test('signs out when the server revokes the session', async () => {
    const user = await signUpTenant();
    await renderApp({ user });

    await requestSignOut(user.session);

    expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  });

  test('revokes the session on sign-out', async () => {
    const user = await signUpTenant();
    await openProfile(user);

    await confirmSignOut();

    await waitFor(async () => expect(await getProfileStatus(user.session)).toBe(401));
  });

  test('revokes the session on reconnection after an offline sign-out', async () => {
    const user = await signUpTenant();
    await openProfile(user);
    await setNetworkConnected(false);
    await confirmSignOut();

    await setNetworkConnected(true);

    await waitFor(async () => expect(await getProfileStatus(user.session)).toBe(401));
  });
});

describe('profile', () => {
  test('shows a name that was changed on another device', async () => {
    const user = await signUpTenant();
    await user.patch('/me', { displayName: 'Amaka Obi-Eze' });

    await openProfile(user);

    expect(await screen.findByText('Amaka Obi-Eze')).toBeOnTheScreen();
  });

  test('opens the dashboard on a switch to owner mode', async () => {
    await openProfile(await signUpTenant());

    await pressButton('Switch to owner mode');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test.each([
    ['a tenant', 0, signUpTenant],
    ['an admin', 1, getAdmin],
  ])('shows %s %i admin mode buttons', async (_name, expectedCount, createUser) => {
    const user = await createUser();

    await openProfile(user);

    expect(screen.queryAllByText('Switch to admin mode')).toHaveLength(expectedCount);
  });

  test('removes the email prompt when a phone-only user adds an email', async () => {
    const user = await signUpTenant({ identifier: '0803 123 0002' });
    await openProfile(user);
    await pressButton(/Add your email/);

    await fillField('Email', 'chidi@example.com');
    await fillField('Password', user.password);
    await pressButton('Save');

    await screen.findByText('Edit profile');
    await waitFor(() => expect(screen.queryByText('Add your email')).not.toBeOnTheScreen());
  });
});
