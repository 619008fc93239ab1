import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { groupAmountText } from '@zaure/mobile/src/lib/amountText';
import { Paths } from 'expo-file-system';
import { BackHandler, Linking } from 'react-native';
import {
  addPhotos,
  createDraftListing,
  createPendingListing,
  createVerifiedListing,
  rejectListing,
  reloadListing,
} from '../../support/listings';
import { fillField, pressButton, renderApp, setNetworkConnected } from '../support/app';
import { pickPhotos, resizeImage } from '../support/photoPicker';

async function openEditor(listing, stepName?: RegExp) {
  await renderApp({ user: listing.owner, mode: 'owner', path: `owner/listings/${listing.id}` });
  if (stepName) await pressButton(stepName);
  return listing;
}

function expectSavedFields(listing, expectedFields) {
  return waitFor(async () => expect(await reloadListing(listing)).toMatchObject(expectedFields));
}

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

  test('says why saving is disabled while offline', async () => {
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

  test('leads from Submit to a missing field', async () => {
    await openEditor(await createDraftListing({ priceKobo: null }));

    await pressButton('Submit');
    await pressButton('Enter the price.');

    expect(await screen.findByLabelText('Your price')).toBeOnTheScreen();
  });

  test('requires the fee confirmation to submit', async () => {
    await openEditor(await rejectListing(await createPendingListing()));

    await pressButton('Submit again');

    expect(await screen.findByText(/^Confirm that you will not ask/)).toBeOnTheScreen();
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

  test('takes a new price only after the warning is confirmed', async () => {
    const listing = await openEditor(await createVerifiedListing(), /^Price and policy/);
    await fillField('Your price', '1.5m');
    await pressButton('Save changes');
    await screen.findByText('We will need to verify it again');
    await expectSavedFields(listing, { priceKobo: 20_000_00, status: 'verified' });

    await pressButton('Save and send for checking');

    await expectSavedFields(listing, { priceKobo: 1_500_000_00, status: 'pending' });
  });
});

describe('photos', () => {
  test('uploads picked photos after the owner leaves the step', async () => {
    const listing = await openEditor(await createDraftListing(), /^Photos/);

    await pickPhotos(['bedroom-01.jpg', 'kitchen-01.jpg']);
    await pressButton('Done');

    expect(await screen.findByText('2 photos')).toBeOnTheScreen();
    expect((await reloadListing(listing)).photos).toHaveLength(2);
  });

  test('deletes the copy of a photo on the phone after its upload', async () => {
    await openEditor(await createDraftListing(), /^Photos/);
    const expectedFileCount = Paths.document.list().length;

    await pickPhotos(['bedroom-01.jpg']);
    await screen.findByText('Cover');

    await waitFor(() => expect(Paths.document.list()).toHaveLength(expectedFileCount));
  });

  test('reduces the longer side to 2,000 px before uploading', async () => {
    await openEditor(await createDraftListing(), /^Photos/);

    await pickPhotos(['bedroom-01.jpg']);
    await screen.findByText('Cover');

    expect(resizeImage.mock.calls).toEqual([[{ height: 2000 }]]);
  });

  test('uploads the photo after a file that the server refuses', async () => {
    await openEditor(await createDraftListing(), /^Photos/);

    await pickPhotos(['credits.csv', 'bedroom-01.jpg']);

    expect(await screen.findByText('Cover')).toBeOnTheScreen();
    expect(screen.getByText('We cannot use this file')).toBeOnTheScreen();
  });

  test('leaves out picked photos beyond the thirtieth', async () => {
    const listing = await createDraftListing();
    await addPhotos(listing, 29);
    await openEditor(listing, /^Photos/);

    await pickPhotos(['bedroom-01.jpg', 'kitchen-01.jpg']);
    await screen.findByText(/^30 of 30 photos/);

    // A refetch can add the thirtieth photo before its upload has finished.
    await waitFor(() => expect(screen.queryByLabelText('Cancel upload')).not.toBeOnTheScreen());
  });

  test('moves the chosen cover to the front', async () => {
    const listing = await createDraftListing();
    const [first, second, third] = await addPhotos(listing, 3);
    await openEditor(listing, /^Photos/);

    await pressButton('Move photo 3');
    await pressButton('Make it the cover');

    await expectSavedFields(listing, { photos: [third, first, second] });
  });

  test('deletes a photo after confirmation', async () => {
    const listing = await createDraftListing();
    const [, second] = await addPhotos(listing, 2);
    await openEditor(listing, /^Photos/);

    await pressButton('Delete photo 1');
    await pressButton('Delete photo');

    await expectSavedFields(listing, { photos: [second] });
  });

  test('links to the settings when photo access is denied', async () => {
    await openEditor(await createDraftListing(), /^Photos/);
    await pickPhotos([], { isAccessGranted: false });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the amount field', () => {
  test.each([
    ['1500000', '1,500,000'],
    ['1,500,000', '1,500,000'],
    ['25000.50', '25,000.50'],
    ['1.5m', '1.5m'],
    ['1,5m', '1,5m'],
    ['500.000', '500.000'],
  ])('shows the keystrokes %s as %s', (keystrokes, expectedText) => {
    const text = [...keystrokes].reduce((typed, key) => groupAmountText(typed, typed + key), '');

    expect(text).toBe(expectedText);
  });

  test('regroups after a digit is deleted', () => {
    expect(groupAmountText('1,500,000', '1,500,00')).toBe('150,000');
  });

  test('keeps the comma of an ambiguous amount that is pasted over another', () => {
    expect(groupAmountText('2,000', '1,5m')).toBe('1,5m');
  });
});
