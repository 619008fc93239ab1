import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Platform, Share } from 'react-native';
import { getServerUrl } from '../../support/apiClient';
import { blockDates } from '../../support/availability';
import { createPendingListing, createVerifiedListing } from '../../support/listings';
import { pressButton, renderApp } from '../support/app';
import { openListing } from '../support/listings';

const TOUR_URL = 'https://tours.example.com/flat?floor=2';

async function openTour() {
  await openListing(await createVerifiedListing({ tourUrl: TOUR_URL }));
  await pressButton('Virtual tour');
  return screen.findByTestId('web-view');
}

describe('calendar', () => {
  test('shows an error when a selected date becomes unavailable', async () => {
    const listing = await openListing(
      await createVerifiedListing(),
      '?startDate=2027-02-12&endDate=2027-02-15'
    );

    await blockDates(listing, ['2027-02-13']);

    expect(await screen.findByText('Those dates were just taken.')).toBeOnTheScreen();
  });

  test('accepts the first unavailable date as a check-out', async () => {
    const listing = await openListing(await createVerifiedListing());
    await blockDates(listing, ['2027-02-14']);
    await screen.findByRole('button', { name: '14 February 2027, unavailable' });

    await pressButton('12 February 2027');
    await pressButton('14 February 2027, check-out only');

    expect(screen.getByText('12 – 14 Feb, with fees')).toBeOnTheScreen();
  });

  test('ignores malformed dates in a link', async () => {
    await openListing(await createVerifiedListing(), '?startDate=2027-02-30&endDate=soon');

    expect(await screen.findByText('Choose the day you check in.')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  test('opens the full-size photos on the one that was pressed', async () => {
    const { photos } = await openListing(await createVerifiedListing());
    await pressButton('Show all photos');

    await pressButton('Open photo 3 of 3');

    expect(screen.getByTestId('image-viewing')).toHaveProp(
      'images',
      photos.map(({ url }) => ({ uri: url }))
    );
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  test('closes when the library requests it', async () => {
    await openListing(await createVerifiedListing());
    await pressButton('Open photo 1 of 3');

    await act(async () => fireEvent(screen.getByTestId('image-viewing'), 'requestClose'));

    expect(screen.queryByTestId('image-viewing')).toBeNull();
  });
});

describe('virtual tour', () => {
  test('gives the page no token or bridge', async () => {
    const webView = await openTour();

    expect(webView).toHaveProp('source', { uri: TOUR_URL });
    expect(webView).not.toHaveProp('onMessage');
    expect(webView).not.toHaveProp('injectedJavaScript');
  });

  test('is not embedded on Android while the app has the camera permission', async () => {
    jest.spyOn(ImagePicker, 'useCameraPermissions').mockReturnValue([{ granted: true }]);
    await openListing(await createVerifiedListing({ tourUrl: TOUR_URL }));

    await pressButton('Virtual tour');

    expect(screen.queryAllByTestId('web-view')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  test('shows the loaded page under its host name', async () => {
    const webView = await openTour();

    await act(async () => fireEvent(webView, 'load'));

    expect(screen.getByText('tours.example.com')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test.each(['error', 'httpError'])('reports a failure after the %s event', async (eventName) => {
    const webView = await openTour();

    await act(async () => fireEvent(webView, eventName));

    expect(screen.getByText('Virtual tour did not load')).toBeOnTheScreen();
  });
});

test('shares the URL of the listing’s public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const listing = await openListing(await createVerifiedListing({ title: 'Garden short-let' }));

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: `Garden short-let, Ikeja, on Zaure: ${getServerUrl()}/listings/${listing.id}`,
  });
});

test('shows an unverified listing as not listed', async () => {
  const listing = await createPendingListing();

  await renderApp({ path: `listings/${listing.id}` });

  expect(await screen.findByText('This place is not listed')).toBeOnTheScreen();
});
