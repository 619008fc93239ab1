import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createDraftListing,
  createPendingListing,
  createVerifiedListing,
  rejectListing,
} from '../../support/listings';
import { fillField, pressButton, renderApp, setNetworkConnected } from '../support/app';
import { expectSavedFields, openEditor } from '../support/editor';

test('starts a new listing from a copy of another', async () => {
  const { owner } = await createVerifiedListing({ address: '3 Bourdillon Road' });
  await renderApp({ user: owner, mode: 'owner', path: 'owner/listings' });

  await pressButton(/Copy one of your listings/);
  await pressButton(/Bright 2-bed/);

  expect(await screen.findByLabelText('Street address')).toHaveDisplayValue('3 Bourdillon Road');
});

describe('saving', () => {
  test('saves a draft without a button press', async () => {
    const listing = await openEditor(await createDraftListing(), /^Details/);

    await fillField('Title', 'Garden flat');

    await expectSavedFields(listing, { title: 'Garden flat' });
  });

  test('keeps a trailing space in the field after an autosave', async () => {
    const listing = await openEditor(await createDraftListing(), /^Details/);

    await fillField('Title', 'Garden flat ');
    await expectSavedFields(listing, { title: 'Garden flat' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garden flat ');
  });

  test('saves the valid fields beside an invalid one', async () => {
    const listing = await openEditor(await createDraftListing(), /^Details/);

    await fillField('Virtual tour link (optional)', 'http://tours.example.com');
    await fillField('Title', 'Garden flat');
    await pressButton('Save and exit');

    await expectSavedFields(listing, { title: 'Garden flat', tourUrl: null });
  });

  test('explains why saving is disabled while offline', async () => {
    await openEditor(await createDraftListing(), /^Details/);

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to save this listing.')).toBeOnTheScreen();
  });

  test('saves text that was typed offline on reconnect', async () => {
    const listing = await openEditor(await createDraftListing(), /^Details/);
    await setNetworkConnected(false);
    await fillField('Description', 'Typed with no network.');

    await setNetworkConnected(true);

    await expectSavedFields(listing, { description: 'Typed with no network.' });
  });

  test('saves the centre of a dragged map as the pin', async () => {
    const listing = await openEditor(await createDraftListing(), /^Location/);
    const nativeEvent = { center: [3.35, 6.61], zoom: 13, userInteraction: true, animated: false };

    fireEvent(await screen.findByTestId('map'), 'regionDidChange', { nativeEvent });

    await expectSavedFields(listing, { latitude: 6.61, longitude: 3.35 });
  });
});

describe('review', () => {
  test('is reopened by the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor(await createDraftListing(), /^Details/);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await screen.findByText('Tap any section to change it.')).toBeOnTheScreen();
  });

  test('navigates from Submit to a missing field', async () => {
    await openEditor(await createDraftListing({ priceKobo: null }));

    await pressButton('Submit');
    await pressButton('Enter the price.');

    expect(await screen.findByLabelText('Your price')).toBeOnTheScreen();
  });

  test('requires the fee confirmation to submit', async () => {
    await openEditor(await rejectListing(await createPendingListing()));

    await pressButton('Submit again');

    expect(await screen.findByText('Confirm that you charge no extra fees.')).toBeOnTheScreen();
  });

  test('shows the reason for a rejection', async () => {
    const listing = await rejectListing(await createPendingListing(), 'The photos are blurred.');

    await openEditor(listing);

    expect(await screen.findByText(/Rejected: The photos are blurred\./)).toBeOnTheScreen();
  });
});

describe('a verified listing', () => {
  test('stays verified after a new title', async () => {
    const listing = await openEditor(await createVerifiedListing(), /^Details/);

    await fillField('Title', 'Garden flat');
    await pressButton('Save changes');

    await expectSavedFields(listing, { title: 'Garden flat', status: 'verified' });
  });

  test('keeps its price while the reverification warning is open', async () => {
    const listing = await openEditor(await createVerifiedListing(), /^Price and policy/);
    await fillField('Your price', '1.5m');

    await pressButton('Save changes');
    await screen.findByText('We will need to verify it again');

    await expectSavedFields(listing, { priceKobo: 20_000_00, status: 'verified' });
  });

  test('returns to pending when a new price is confirmed', async () => {
    const listing = await openEditor(await createVerifiedListing(), /^Price and policy/);
    await fillField('Your price', '1.5m');
    await pressButton('Save changes');

    await pressButton('Save and send for checking');

    await expectSavedFields(listing, { priceKobo: 1_500_000_00, status: 'pending' });
  });
});
