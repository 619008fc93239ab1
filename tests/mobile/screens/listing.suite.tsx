import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { getServerUrl } from '../../support/apiClient';
import { blockDates } from '../../support/availability';
import { createPendingListing, createVerifiedListing } from '../../support/listings';
import { pressButton, renderApp } from '../support/app';

const TOUR_URL = 'https://tours.example.com/flat?floor=2';

async function openListing(overrides = {}, query = '') {
  const listing = await createVerifiedListing(overrides);
  await renderApp({ path: `listings/${listing.id}${query}` });
  await screen.findByText('Availability');
  return listing;
}

async function openTour() {
  await openListing({ tourUrl: TOUR_URL });
  await pressButton('Virtual tour');
  return screen.findByTestId('web-view');
}

describe('calendar', () => {
  test('tells the tenant when a chosen date is taken', async () => {
    const listing = await openListing({}, '?startDate=2027-02-12&endDate=2027-02-15');

    await blockDates(listing, ['2027-02-13']);

    expect(await screen.findByText('Those dates were just taken.')).toBeOnTheScreen();
  });

  test('accepts the first unavailable date as a check-out', async () => {
    await blockDates(await openListing(), ['2027-02-14']);
    await screen.findByRole('button', { name: '14 February 2027, unavailable' });

    await pressButton('12 February 2027');
    await pressButton('14 February 2027, check-out only');

    expect(screen.getByText('12 – 14 Feb, with fees')).toBeOnTheScreen();
  });

  test('ignores malformed dates in a link', async () => {
    await openListing({}, '?startDate=2027-02-30&endDate=soon');

    expect(screen.getByText('Choose the day you check in.')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  test('opens the full-size photos on the one that was pressed', async () => {
    const { photos } = await openListing();
    await pressButton('Show all photos');

    await pressButton('Open photo 3 of 3');

    expect(screen.getByTestId('image-viewing')).toHaveProp(
      'images',
      photos.map(({ url }) => ({ uri: url }))
    );
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  test('closes when the library requests it', async () => {
    await openListing();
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

test('shares the address of the listing’s public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const listing = await openListing({ title: 'Garden short-let' });

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: `Garden short-let, Ikeja, on Zaure: ${getServerUrl()}/listings/${listing.id}`,
  });
});

test('says that an unverified listing is not listed', async () => {
  const listing = await createPendingListing();

  await renderApp({ path: `listings/${listing.id}` });

  expect(await screen.findByText('This place is not listed')).toBeOnTheScreen();
});
