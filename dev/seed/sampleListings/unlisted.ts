import { SAMPLE_CONDITIONS } from './conditions';
import { APARTMENT_AMENITIES, SHORTLET_AMENITIES, type SampleListing } from './sampleListing';

/** Verified, and then sent back to the queue by a price edit. */
export const REPRICED_LISTING: SampleListing = {
  owner: 'halima',
  ageDays: 170,
  title: '3-bed duplex in Gwarinpa',
  type: 'apartment',
  description:
    'A detached, furnished duplex with a front lawn and a staff room, on a tarred street near the estate’s schools.',
  address: '22 Third Avenue',
  locationId: 1770, // Gwarinpa
  latitude: 9.1096,
  longitude: 7.4047,
  priceKobo: 4_500_000_00,
  priceUnit: 'year',
  bedroomCount: 3,
  bathroomCount: 4,
  maxGuests: 6,
  isFurnished: true,
  cancellationPolicy: 'moderate',
  amenities: [...APARTMENT_AMENITIES, 'generator', 'security', 'air_conditioning'],
  ...SAMPLE_CONDITIONS.estateHouse,
  images: [
    'exterior-01',
    'living-room-02',
    'kitchen-01',
    'bedroom-01',
    'bedroom-06',
    'bathroom-01',
  ],
};

export const UNLISTED_LISTINGS: SampleListing[] = [
  {
    owner: 'tunde',
    ageDays: 1,
    status: 'pending',
    title: 'Blush 1-bed with a garden view',
    type: 'shortlet',
    description:
      'A soft, quiet flat for couples, at the foot of the Third Mainland Bridge. You can be on the Island in fifteen minutes outside rush hour.',
    address: '19 Diya Street',
    locationId: 1885, // Gbagada
    latitude: 6.5551,
    longitude: 3.3875,
    priceKobo: 40_000_00,
    priceUnit: 'night',
    isFurnished: true,
    amenities: [...SHORTLET_AMENITIES, 'parking'],
    images: ['bedroom-04', 'living-room-02', 'kitchen-02', 'bathroom-02'],
  },
  {
    owner: 'boma',
    ageDays: 0.2,
    status: 'pending',
    title: '2-bed flat with a sunny dining room',
    type: 'apartment',
    description:
      'A furnished ground-floor flat in a family compound, close to schools and the Woji bridge.',
    address: '27 Alcon Road',
    locationId: 2050, // Woji
    latitude: 4.8269,
    longitude: 7.0574,
    priceKobo: 1_800_000_00,
    priceUnit: 'year',
    bedroomCount: 2,
    bathroomCount: 2,
    maxGuests: 4,
    isFurnished: true,
    amenities: [...APARTMENT_AMENITIES, 'security'],
    images: ['dining-02', 'living-room-04', 'bedroom-06', 'kitchen-04', 'bathroom-03'],
  },
  {
    owner: 'tunde',
    ageDays: 4,
    status: 'rejected',
    title: '3-bed duplex in Magodo',
    type: 'shortlet',
    description: 'A roomy duplex in a guarded estate, with a dining room that seats eight.',
    address: '10 Emmanuel Keshi Street',
    locationId: 1929, // Magodo Phase 2
    latitude: 6.6214,
    longitude: 3.3796,
    priceKobo: 95_000_00,
    priceUnit: 'night',
    bedroomCount: 3,
    bathroomCount: 3,
    maxGuests: 6,
    isFurnished: true,
    amenities: [...SHORTLET_AMENITIES, 'security', 'parking'],
    images: ['dining-01', 'kitchen-01', 'bathroom-03'],
  },
  {
    owner: 'tunde',
    ageDays: 378,
    status: 'paused',
    title: 'City-lights loft',
    type: 'shortlet',
    description:
      'A tenth-floor loft made for long dinners above the city, with two en-suite bedrooms.',
    address: '12 Akin Adesola Street',
    locationId: 1977, // Victoria Island
    latitude: 6.4264,
    longitude: 3.4204,
    priceKobo: 130_000_00,
    priceUnit: 'night',
    bedroomCount: 2,
    bathroomCount: 2,
    maxGuests: 4,
    isFurnished: true,
    amenities: [...SHORTLET_AMENITIES, 'elevator', 'gym'],
    images: ['dining-03', 'living-room-05', 'bedroom-05', 'kitchen-03', 'bathroom-01'],
  },
  {
    owner: 'tunde',
    ageDays: 8,
    status: 'draft',
    title: 'Mini flat in Ogudu',
    type: 'apartment',
    locationId: 1940, // Ogudu
    images: ['kitchen-02', 'bathroom-03'],
  },
  {
    owner: 'halima',
    ageDays: 2,
    status: 'draft',
    type: 'shortlet',
    images: [],
  },
];
