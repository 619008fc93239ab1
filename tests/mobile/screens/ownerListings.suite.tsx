import { screen } from '@testing-library/react-native';
import { signUpOwner } from '../../support/accounts';
import {
  createDraftListing,
  createPausedListing,
  createPendingListing,
  createVerifiedListing,
  rejectListing,
  reloadListing,
} from '../../support/listings';
import { pressButton, pressControl, renderApp, setNetworkConnected } from '../support/app';

async function openListingsTab(owner) {
  await renderApp({ user: owner, mode: 'owner' });
  await pressControl('tab', 'Listings');
}

test('shows the reason for a rejection', async () => {
  const { owner } = await rejectListing(await createPendingListing(), 'The pin is in the lagoon.');

  await openListingsTab(owner);

  expect(await screen.findByText('The pin is in the lagoon.')).toBeOnTheScreen();
});

test('filters by status', async () => {
  const { owner } = await createDraftListing();
  await openListingsTab(owner);

  await pressControl('checkbox', 'Paused');

  expect(await screen.findByText('No paused listings')).toBeOnTheScreen();
});

test('hides the status filter from an owner with no listing', async () => {
  await openListingsTab(await signUpOwner());
  await screen.findByText('No listings yet');

  expect(screen.queryByRole('checkbox', { name: 'Paused' })).not.toBeOnTheScreen();
});

test('pauses a listing after confirmation', async () => {
  const { owner } = await createVerifiedListing();
  await openListingsTab(owner);

  await pressButton(/^More options/);
  await pressButton('Pause');
  await pressButton('Pause listing');

  expect(await screen.findByText('Hidden until you resume it.')).toBeOnTheScreen();
});

test('resumes a paused listing', async () => {
  const listing = await createPausedListing();
  await openListingsTab(listing.owner);

  await pressButton('Resume listing');
  await screen.findByText('Your listing is back in search.');

  expect((await reloadListing(listing)).status).toBe('verified');
});

test('opens a duplicate in the editor, ready to submit', async () => {
  const { owner } = await createVerifiedListing();
  await openListingsTab(owner);

  await pressButton(/^More options/);
  await pressButton('Make a copy');

  expect(await screen.findByRole('button', { name: /^Submit/ })).toBeOnTheScreen();
});

test('deletes a draft after confirmation', async () => {
  const { owner } = await createDraftListing();
  await openListingsTab(owner);

  await pressButton(/^More options/);
  await pressButton('Delete');
  await pressButton('Delete draft');

  expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
});

test('disables the actions while offline', async () => {
  const { owner } = await createVerifiedListing();
  await openListingsTab(owner);
  await pressButton(/^More options/);

  await setNetworkConnected(false);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeDisabled();
});
