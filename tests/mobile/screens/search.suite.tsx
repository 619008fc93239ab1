import { act, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BackHandler } from 'react-native';
import { createListingIn } from '../../support/search';
import {
  emitForegroundEvent,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/app';
import { enterSearchText, submitSearchText } from '../support/search';

const IKEJA_POSITION = { latitude: 6.5965, longitude: 3.342 };
const LONDON_POSITION = { latitude: 51.507, longitude: -0.128 };

function setLocationPermission(status, statusAfterPrompt = status) {
  jest
    .spyOn(Location, 'getForegroundPermissionsAsync')
    .mockResolvedValue({ status, granted: status === 'granted' });
  return jest
    .spyOn(Location, 'requestForegroundPermissionsAsync')
    .mockResolvedValue({ status: statusAfterPrompt, granted: statusAfterPrompt === 'granted' });
}

function listResultTitles() {
  return screen
    .getAllByText(/^(Ikeja short-let|Yaba apartment)$/)
    .map((title) => title.props.children);
}

beforeAll(async () => {
  await createListingIn('Ikeja', { title: 'Ikeja short-let', ...IKEJA_POSITION });
  await createListingIn('Yaba', {
    title: 'Yaba apartment',
    type: 'apartment',
    priceKobo: 2_000_000_00,
    priceUnit: 'year',
  });
});

beforeEach(() => {
  setLocationPermission('undetermined');
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: IKEJA_POSITION });
});

test('shows the corrected location of a misspelt search', async () => {
  await renderApp();

  await submitSearchText('Ikja');

  expect(await screen.findByText('Showing results for Ikeja')).toBeOnTheScreen();
});

test('searches the suggested area that is pressed', async () => {
  await renderApp();
  await enterSearchText('Yabba');

  await pressButton('Yaba');

  await waitFor(() => expect(listResultTitles()).toEqual(['Yaba apartment']));
});

test.each([
  ['2 bedroom flat in Yaba', '2+ bedrooms'],
  ['6-bed duplex, Yaba', '4+ bedrooms'],
  ['2 Bedford Road, Yaba', 'Bedrooms'],
])('a search for "%s" labels the bedrooms filter "%s"', async (text, expectedLabel) => {
  await renderApp();

  await submitSearchText(text);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('lists a search on Home under its corrected spelling', async () => {
  await renderApp();
  await submitSearchText('Ikja');
  await screen.findByText('Showing results for Ikeja');

  await pressButton('Go back');

  const recentSearch = await screen.findByRole('button', { name: 'Any type · Any dates' });
  expect(recentSearch).toHaveTextContent(/Ikeja/);
});

test('widens a search that has no results', async () => {
  await renderApp();
  await submitSearchText('Ikotun');

  await pressButton('Search within 30 km');

  expect(await screen.findByText('2 places')).toBeOnTheScreen();
});

test('keeps the dates when the other filters of a search with no results are cleared', async () => {
  await renderApp({ path: 'search' });
  await pressControl('checkbox', 'Swimming pool');
  await pressButton('Dates');
  await pressButton('12 February 2027');
  await pressButton('15 February 2027');
  await pressButton('No places match yet');

  await pressButton('Keep only my dates');

  expect(await screen.findByText('for 3 nights, with fees')).toBeOnTheScreen();
});

test('returns from the map to the list on "Go back"', async () => {
  await renderApp({ path: 'search' });
  await pressButton('Map');

  await pressButton('Go back');

  expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
});

test('returns from the map to the list on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ path: 'search' });
  await pressButton('Map');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByRole('button', { name: 'Map' })).toBeOnTheScreen();
});

test('counts the matches before the filters are applied', async () => {
  await renderApp({ path: 'search' });
  await pressButton('Filters');

  await pressControl('checkbox', 'Apartment');

  expect(await screen.findByText('Show 1 place')).toBeOnTheScreen();
});

test('filters by an abbreviated yearly price', async () => {
  await renderApp({ path: 'search' });
  await pressButton('Budget');
  await pressControl('radio', 'A year');
  await fillField('Maximum', '2.1m');

  await pressButton(/^Show/);

  await waitFor(() => expect(listResultTitles()).toEqual(['Yaba apartment']));
});

test.each([
  ['1,5m', 'Enter one amount in naira, like 500,000 or 1.5m.'],
  ['10k', 'The maximum price cannot be lower than the minimum.'],
])('explains why a maximum price of %s is refused', async (maxPriceText, expectedMessage) => {
  await renderApp({ path: 'search' });
  await pressButton('Budget');
  await fillField('Minimum', '20k');
  await fillField('Maximum', maxPriceText);

  await pressButton(/^Show/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('opens the month that is selected in the month grid', async () => {
  await renderApp({ path: 'search' });
  await pressButton('Dates');
  await pressButton('Change month: February 2027');

  await pressControl('radio', 'December 2027');

  expect(await screen.findByLabelText('20 December 2027')).toBeOnTheScreen();
});

test('names the selected check-in date while another month is shown', async () => {
  await renderApp({ path: 'search' });
  await pressButton('Dates');
  await pressButton('20 February 2027');

  await pressButton('Next month');

  expect(screen.getByText(/^From 20 Feb\./)).toBeOnTheScreen();
});

test('does not prompt for the location permission before "Near me" is pressed', async () => {
  const requestPermission = setLocationPermission('undetermined');

  await renderApp();
  await screen.findByText('Near me');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('shows the distance of each nearby listing', async () => {
  setLocationPermission('undetermined', 'granted');
  await renderApp();

  await pressButton('Near me');

  expect(await screen.findByText('Under 1 km away')).toBeOnTheScreen();
});

test('hides "Near me" when the prompt is denied', async () => {
  setLocationPermission('undetermined', 'denied');
  await renderApp();

  await pressButton('Near me');

  await waitFor(() => expect(screen.queryByText('Near me')).not.toBeOnTheScreen());
});

test('restores "Near me" when the permission is granted in the system settings', async () => {
  setLocationPermission('denied');
  await renderApp();
  await screen.findByText('Newly listed');

  setLocationPermission('granted');
  await emitForegroundEvent();

  expect(await screen.findByText('Near me')).toBeOnTheScreen();
});

test('reports a position outside Nigeria instead of searching near it', async () => {
  setLocationPermission('granted');
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: LONDON_POSITION });
  await renderApp();

  await pressButton('Near me');

  expect(await screen.findByText(/You are outside Nigeria/)).toBeOnTheScreen();
});

test('reports a position that cannot be measured', async () => {
  setLocationPermission('granted');
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services disabled'));
  await renderApp();

  await pressButton('Near me');

  expect(await screen.findByText(/We could not find where you are/)).toBeOnTheScreen();
});
