import { AMENITIES } from '@zaure/domain/listings';
import { beforeAll, describe, expect, test } from 'vitest';
import { createVerifiedListing } from '../../support/listings';
import { listResultTitles } from '../../support/search';

beforeAll(async () => {
  const apartment = { type: 'apartment', isFurnished: false, amenities: ['parking'] };
  await createVerifiedListing({ title: 'Short-let', priceKobo: 20_000_10 });
  await createVerifiedListing({
    title: 'Hotel',
    type: 'hotel',
    priceKobo: 300_000_00,
    amenities: AMENITIES,
    maxGuests: 2,
    bedroomCount: 1,
  });
  await createVerifiedListing({
    ...apartment,
    title: 'Monthly',
    priceKobo: 300_000_00,
    priceUnit: 'month',
    bedroomCount: 0,
  });
  await createVerifiedListing({
    ...apartment,
    title: 'Yearly',
    priceKobo: 2_400_000_00,
    priceUnit: 'year',
    maxGuests: 6,
    bedroomCount: 3,
  });
});

async function expectTitles(filters, expectedTitles) {
  const titles = await listResultTitles(filters);

  expect(titles.sort()).toEqual(expectedTitles);
}

test.each([
  [{ query: '', furnishing: 'any' }, ['Hotel', 'Monthly', 'Short-let', 'Yearly']],
  [{ type: 'apartment' }, ['Monthly', 'Yearly']],
  [{ furnishing: 'furnished' }, ['Hotel', 'Short-let']],
  [{ furnishing: 'unfurnished' }, ['Monthly', 'Yearly']],
  [{ amenities: 'wifi' }, ['Hotel', 'Short-let']],
  [{ amenities: ['parking', 'wifi', 'pool'] }, ['Hotel']],
  [{ guestCount: 6 }, ['Yearly']],
  [{ minBedroomCount: 2 }, ['Short-let', 'Yearly']],
  [{ type: 'hotel', minBedroomCount: 2 }, []],
])('%j selects %j', expectTitles);

test.each(AMENITIES.filter((amenity) => !['wifi', 'parking'].includes(amenity)))(
  'filters by the amenity %s',
  (amenity) => expectTitles({ amenities: amenity }, ['Hotel'])
);

describe('a price bound', () => {
  test.each([
    [{ priceUnit: 'night', minPriceKobo: 21_000_11, maxPriceKobo: 21_000_11 }, ['Short-let']],
    [{ priceUnit: 'night', maxPriceKobo: 21_000_10 }, []],
  ])('includes the rounded service fee: %j selects %j', expectTitles);

  test.each([
    [{ priceUnit: 'year', minPriceKobo: 3_780_000_00 }, ['Monthly']],
    [{ priceUnit: 'month', maxPriceKobo: 210_000_00 }, ['Yearly']],
  ])('compares months with years as month × 12: %j selects %j', expectTitles);

  test.each([
    [{ priceUnit: 'night', minPriceKobo: 100_000_00 }, ['Hotel']],
    [{ priceUnit: 'year', maxPriceKobo: 1_000_000_000_00 }, ['Monthly', 'Yearly']],
  ])('never converts a nightly price: %j selects %j', expectTitles);

  test.each([
    [{ maxPriceKobo: 3_000_000_00 }, ['Hotel', 'Short-let']],
    [{ type: 'apartment', maxPriceKobo: 3_000_000_00 }, ['Yearly']],
  ])('defaults to the usual unit of the type: %j selects %j', expectTitles);
});

test.each([
  ['recommended', ['Yearly', 'Monthly', 'Hotel', 'Short-let']],
  ['newest', ['Yearly', 'Monthly', 'Hotel', 'Short-let']],
  ['price_asc', ['Short-let', 'Hotel', 'Yearly', 'Monthly']],
  ['price_desc', ['Monthly', 'Yearly', 'Hotel', 'Short-let']],
])('pages through the %s order', async (sort, expectedTitles) => {
  const titles = await listResultTitles({ query: 'Lagos', sort, limit: 3 });

  expect(titles).toEqual(expectedTitles);
});
