import { screen } from '@testing-library/react-native';
import { signUpTenant } from '../../support/accounts';
import { pressButton, renderApp, setNetworkConnected } from '../support/app';
import { waitForSharedFile } from '../support/sharedFiles';

test('shares the data export as a JSON file', async () => {
  const user = await signUpTenant();
  await renderApp({ user, path: 'delete-my-data' });

  await pressButton(/Download my data/);

  const file = await waitForSharedFile();
  expect(file.name).toBe('zaure-data.json');
  expect(JSON.parse(file.text).account.email).toBe(user.email);
});

test('disables "Delete my data" while offline', async () => {
  await renderApp({ user: await signUpTenant(), path: 'delete-my-data' });

  await setNetworkConnected(false);

  expect(await screen.findByRole('button', { name: 'Delete my data' })).toBeDisabled();
});
