import { beforeAll, describe, expect, test } from 'vitest';
import { signUpOwner } from '../../support/accounts';
import { getLocationId } from '../../support/listings';
import { createListingIn, listResultTitles, searchListings } from '../../support/search';

const ADDRESS_BY_LOCATION = {
  Ikeja: '25 Toyin Street',
  'Ikeja GRA': '18 Isaac John Street, GRA',
  'Lekki Phase 1': '12B Admiralty Way',
  Ikate: '6 Kusenla Road, Lekki',
  Ajah: '4 Adeola Hopewell Street',
  'Victoria Island': '27 Adeola Odeku Street',
  Ikoyi: '31 Awolowo Road',
  Ikotun: '40 Governor Road',
  Yaba: '210 Ikorodu Road',
  Ikorodu: '3 Beach Road',
  'Surulere, Lagos': '16 Adelabu Street',
  'Surulere, Oyo': '2 Market Road',
  Gwarinpa: '15 3rd Avenue',
  'Wuse 2': '44 Aminu Kano Crescent',
  Bompai: '9 Maryland Close',
  Rumuola: '5 Worlu Close',
};

beforeAll(async () => {
  const owner = await signUpOwner();
  for (const [locationName, address] of Object.entries(ADDRESS_BY_LOCATION)) {
    await createListingIn(locationName, { address }, owner);
  }
});

async function expectTitles(query, expectedTitles) {
  const titles = await listResultTitles({ query });

  expect(titles.sort()).toEqual(expectedTitles);
}

describe('spelling', () => {
  test.each([
    ['Ikeja', ['Ikeja', 'Ikeja GRA']],
    ['  IKEJA ', ['Ikeja', 'Ikeja GRA']],
    ['Ìkẹjà', ['Ikeja', 'Ikeja GRA']],
    ['Ìkẹ̀jà'.normalize('NFD'), ['Ikeja', 'Ikeja GRA']],
    ['Ikja', ['Ikeja', 'Ikeja GRA']],
    ['lekky', ['Ikate', 'Lekki Phase 1']],
    ['Ajha', ['Ajah']],
    ['Yabba', ['Yaba']],
    ['VI', ['Victoria Island']],
    ['v.i', ['Victoria Island']],
    ['viktoria iland', ['Victoria Island']],
    ['Ikoyi', ['Ikoyi']],
    ['zzzzqqq', []],
    ['%', []],
    ['🏠', []],
    ['ﬃ'.repeat(200), []],
  ])('"%s" finds %j', expectTitles);
});

describe('containment', () => {
  test.each([
    ['Lekki', ['Ikate', 'Lekki Phase 1']],
    ['Lekki Phase 1', ['Lekki Phase 1']],
    ['Eti-Osa', ['Ajah', 'Ikate', 'Ikoyi', 'Lekki Phase 1', 'Victoria Island']],
    ['Rivers State', ['Rumuola']],
    ['Abuja', ['Gwarinpa', 'Wuse 2']],
    ['PH', ['Rumuola']],
  ])('"%s" finds %j', expectTitles);

  test('ignores a neighbourhood of another state that an address names', () =>
    expectTitles('Maryland', []));

  test('ignores an alias in an address for a neighbourhood of another LGA', () =>
    expectTitles('Apapa GRA', []));

  test('"Nigeria" finds every listing', () =>
    expectTitles('Nigeria', Object.keys(ADDRESS_BY_LOCATION).sort()));

  test('applies to locationId', async () => {
    const locationId = await getLocationId('Port Harcourt');

    const titles = await listResultTitles({ locationId });

    expect(titles).toEqual(['Rumuola']);
  });
});

describe('several terms', () => {
  test.each([
    ['Lekki, Lagos', ['Ikate', 'Lekki Phase 1']],
    ['Lagos, Lekki', ['Ikate', 'Lekki Phase 1']],
    ['lekky, lagos', ['Ikate', 'Lekki Phase 1']],
    ['lekky lagos', ['Ikate', 'Lekki Phase 1']],
    ['Ajah, Lekki', ['Ajah']],
    ['Ikorodu Road, Yaba', ['Yaba']],
    ['210 Ikorodu Road, Yaba, Lagos, Nigeria', ['Yaba']],
    ['2 bedroom flat in yaba', ['Yaba']],
    ['Surulere', ['Surulere, Lagos', 'Surulere, Oyo']],
    ['Surulere, Oyo', ['Surulere, Oyo']],
    ['surulere lagos', ['Surulere, Lagos']],
  ])('"%s" finds %j', expectTitles);
});

describe('streets', () => {
  test.each([
    ['Admiralty Way', ['Lekki Phase 1']],
    ['admirality', ['Lekki Phase 1']],
    ['Odeku St.', ['Victoria Island']],
    ['Adeola Odeku Street', ['Victoria Island']],
    ['Adeola Street', ['Ajah', 'Victoria Island']],
    ['Awolowo Road', ['Ikoyi']],
    ['Ikorodu Road', ['Yaba']],
    ['Aminu Kano Crescent', ['Wuse 2']],
    ['3rd Avenue', ['Gwarinpa']],
  ])('"%s" finds %j', expectTitles);

  test('does not match addresses when the text is an exact location name', () =>
    expectTitles('Ikorodu', ['Ikorodu']));

  test('does not match a house number alone', () => expectTitles('210', []));

  test('returns the same page for any house number', async () => {
    const realNumberPage = await searchListings({ query: '12B Admiralty Way' });
    const otherNumberPage = await searchListings({ query: '77 Admiralty Way' });

    expect(realNumberPage.totalCount).toBe(1);
    expect(otherNumberPage).toEqual(realNumberPage);
  });
});

test.each([
  ['Ikja', 'Ikeja'],
  ['lekky, lagos', 'Lekki'],
  ['Ikorodu Road, Yaba', 'Yaba'],
  ['ikeja', null],
  ['Lekki, Lagos', null],
  ['Lekki, Eti-Osa, Lagos', null],
  ['Lagos, Lagos', null],
  ['Admiralty Way', null],
])('reports the correction of "%s" as %s', async (query, expectedCorrection) => {
  const page = await searchListings({ query });

  expect(page.correctedQuery).toBe(expectedCorrection);
});
