import { ListingPhotosScreen } from '../../screens/listing/ListingPhotosScreen';
import { ListingScreen } from '../../screens/listing/ListingScreen';
import { VirtualTourScreen } from '../../screens/listing/VirtualTourScreen';

function parseGuestCount(text: string): number {
  return Math.max(Number.parseInt(text, 10) || 1, 1);
}

export const LISTING_ROUTES = {
  Listing: {
    screen: ListingScreen,
    linking: { path: 'listings/:listingId', parse: { guestCount: parseGuestCount } },
  },
  ListingPhotos: ListingPhotosScreen,
  VirtualTour: VirtualTourScreen,
};
