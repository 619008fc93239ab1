import type { SavedSearchInput } from '@zaure/domain/savedSearches';
import { pauseListing, resumeListing } from '@zaure/server/modules/listings/status.service';
import { SEND_SEARCH_ALERTS_JOB } from '@zaure/server/modules/savedSearches/alerts.service';
import { saveSearch } from '@zaure/server/modules/savedSearches/savedSearches.service';
import { addToWishlist } from '@zaure/server/modules/wishlist/wishlist.service';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { getSeedListing } from './listings';

const LEKKI_LOCATION_ID = 1924;
const YABA_LOCATION_ID = 1978;
const ABUJA_LOCATION_ID = 831;

const WISHLIST_TITLES = [
  'Designer 1-bed in Wuse 2',
  'Serviced 3-bed flat',
  'Penthouse with a library lounge',
  '2-bed near the lagoon',
];

const SAVED_SEARCHES: SavedSearchInput[] = [
  { locationId: ABUJA_LOCATION_ID, type: 'hotel', amenities: ['wifi'], isAlertEnabled: false },
  {
    locationId: YABA_LOCATION_ID,
    type: 'apartment',
    priceUnit: 'year',
    maxPriceKobo: 6_000_000_00,
    isAlertEnabled: true,
  },
  {
    locationId: LEKKI_LOCATION_ID,
    type: 'shortlet',
    furnishing: 'furnished',
    isAlertEnabled: true,
  },
];

/** Only a verified listing can be saved, so the paused one is resumed for that step. */
async function savePausedListing(server: DevServer, userId: string): Promise<void> {
  const { id, ownerId } = await getSeedListing(server, 'City-lights loft');
  await resumeListing(server.context, ownerId, id);
  await addToWishlist(server.context, userId, id);
  await pauseListing(server.context, ownerId, id);
}

export async function seedSavedItems(server: DevServer, { amaka }: SeedUserIds): Promise<void> {
  await savePausedListing(server, amaka);
  for (const title of WISHLIST_TITLES) {
    const listing = await getSeedListing(server, title);
    await addToWishlist(server.context, amaka, listing.id);
  }
  for (const input of SAVED_SEARCHES) await saveSearch(server.context, amaka, input);

  const matchingListing = await getSeedListing(server, 'Sunlit 1-bed off Admiralty Way');
  await SEND_SEARCH_ALERTS_JOB.run(server.context, matchingListing.id);
}
