import { screen } from '@testing-library/react-native';
import { renderApp } from './app';

export async function openListing(listing, queryString = '') {
  await renderApp({ path: `listings/${listing.id}${queryString}` });
  await screen.findByText('Availability');
  return listing;
}
