import { SAMPLE_CONDITIONS } from './conditions';
import {
  APARTMENT_AMENITIES,
  HOTEL_AMENITIES,
  SHORTLET_AMENITIES,
  type SampleListing,
} from './sampleListing';

export const PORT_HARCOURT_LISTINGS: SampleListing[] = [
  {
    owner: 'boma',
    ageDays: 140,
    title: '3-bed flat in a quiet close',
    type: 'apartment',
    description:
      'A first-floor flat in a block of six, with cross ventilation and treated water. The close is gated at night and is two minutes from Aba Road.',
    address: '5 Worlu Close',
    locationId: 2047, // Rumuola
    latitude: 4.8369,
    longitude: 7.0023,
    priceKobo: 2_200_000_00,
    priceUnit: 'year',
    bedroomCount: 3,
    bathroomCount: 3,
    maxGuests: 6,
    cancellationPolicy: 'moderate',
    amenities: [...APARTMENT_AMENITIES, 'security', 'balcony'],
    ...SAMPLE_CONDITIONS.gridOnly,
    images: ['exterior-08', 'living-room-08', 'kitchen-04', 'bathroom-03'],
  },
  {
    owner: 'boma',
    ageDays: 350,
    title: 'Executive 1-bed in New GRA',
    type: 'shortlet',
    description:
      'A smart, private flat for work trips, with steady power and a guarded car park. The caretaker can point you to the best bole and fish in town.',
    address: '21 Tombia Street',
    locationId: 2037, // New GRA
    latitude: 4.8173,
    longitude: 6.9988,
    priceKobo: 55_000_00,
    priceUnit: 'night',
    isFurnished: true,
    amenities: [...SHORTLET_AMENITIES, 'security', 'parking', 'workspace'],
    ...SAMPLE_CONDITIONS.estateHouse,
    images: ['bedroom-05', 'living-room-05', 'kitchen-03', 'bathroom-03'],
  },
  {
    owner: 'boma',
    ageDays: 60,
    title: 'Waterfront rooms at Harbour Lodge',
    type: 'hotel',
    description:
      'Airy rooms that face the river, in the leafy old quarter. Breakfast is served on the terrace, and the golf club is round the corner.',
    address: '8 Harbour Road',
    locationId: 2038, // Old GRA
    latitude: 4.7817,
    longitude: 7.0102,
    priceKobo: 48_000_00,
    priceUnit: 'night',
    isFurnished: true,
    roomCount: 9,
    amenities: [...HOTEL_AMENITIES, 'breakfast', 'balcony'],
    ...SAMPLE_CONDITIONS.hotel,
    images: ['hotel-room-03', 'bathroom-01', 'dining-02'],
  },
  {
    owner: 'boma',
    ageDays: 25,
    title: 'Furnished 2-bed for project staff',
    type: 'apartment',
    description:
      'Made for rotations and contracts: take it for one month or twenty. Weekly cleaning and fresh linen are included, and the industrial layout is five minutes away.',
    address: '33 Ordinance Road',
    locationId: 2049, // Trans Amadi
    latitude: 4.8118,
    longitude: 7.0361,
    priceKobo: 650_000_00,
    priceUnit: 'month',
    minPeriodCount: 6,
    bedroomCount: 2,
    bathroomCount: 2,
    maxGuests: 4,
    isFurnished: true,
    amenities: [...APARTMENT_AMENITIES, 'wifi', 'generator', 'air_conditioning', 'security'],
    ...SAMPLE_CONDITIONS.nightGenerator,
    images: ['bedroom-06', 'living-room-06', 'kitchen-04', 'bathroom-03'],
  },
];
