import { beforeAll, expect, test } from 'vitest';
import { getSuccessBody, signedOutClient } from '../../support/apiClient';
import { createCompletedBooking } from '../../support/bookings';
import { postReview } from '../../support/reviews';
import { createListingIn, listResultTitles } from '../../support/search';

let bestRatedListing;

async function reviewListing(listing, starCount) {
  const booking = await createCompletedBooking(listing);
  await getSuccessBody(postReview(booking, { starCount }));
}

function getHomeFeed(position = {}) {
  return getSuccessBody(signedOutClient.get('/home', position));
}

beforeAll(async () => {
  bestRatedListing = await createListingIn('Lekki Phase 1');
  await createListingIn('Lekki');
  const worstRatedListing = await createListingIn('Maitama');
  await reviewListing(bestRatedListing, 5);
  await reviewListing(worstRatedListing, 2);
});

test('lists the newest listings first', async () => {
  const { newest } = await getHomeFeed();

  expect(newest.map(({ title }) => title)).toEqual(['Maitama', 'Lekki', 'Lekki Phase 1']);
});

test('lists as top rated only listings that average four stars or more', async () => {
  const { topRated } = await getHomeFeed();

  expect(topRated).toMatchObject([{ title: 'Lekki Phase 1', ratingAverage: 5 }]);
});

test('ranks an unrated listing between ratings of five and two stars', async () => {
  const titles = await listResultTitles({ sort: 'recommended' });

  expect(titles).toEqual(['Lekki Phase 1', 'Lekki', 'Maitama']);
});

test('lists nearby listings for a position', async () => {
  const { nearby } = await getHomeFeed({ latitude: 9.08, longitude: 7.49 });

  expect(nearby).toMatchObject([{ title: 'Maitama', distanceKm: expect.any(Number) }]);
});

test('lists nothing nearby without a position', async () => {
  const { nearby } = await getHomeFeed();

  expect(nearby).toEqual([]);
});

test('counts Lekki Phase 1 under the popular area Lekki', async () => {
  const { popularAreas } = await getHomeFeed();

  expect(popularAreas).toMatchObject([
    { location: { name: 'Lekki' }, listingCount: 2 },
    { location: { name: 'Maitama' }, listingCount: 1 },
  ]);
});

test('shows the cover of the best rated listing for a popular area', async () => {
  const { popularAreas } = await getHomeFeed();

  expect(popularAreas[0].photo).toEqual(bestRatedListing.coverPhoto);
});
