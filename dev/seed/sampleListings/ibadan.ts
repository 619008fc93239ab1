import { SAMPLE_CONDITIONS } from './conditions';
import {
  APARTMENT_AMENITIES,
  HOTEL_AMENITIES,
  SHORTLET_AMENITIES,
  type SampleListing,
} from './sampleListing';

export const IBADAN_LISTINGS: SampleListing[] = [
  {
    owner: 'yetunde',
    ageDays: 110,
    title: 'Garden bungalow in Old Bodija',
    type: 'apartment',
    description:
      'A restored 1960s bungalow on half an acre of lawn, with mango trees and a solar inverter. The university and UCH are each about ten minutes away.',
    address: '13 Osuntokun Avenue',
    locationId: 2000, // Bodija
    latitude: 7.428,
    longitude: 3.9062,
    priceKobo: 2_500_000_00,
    priceUnit: 'year',
    bedroomCount: 3,
    bathroomCount: 3,
    maxGuests: 6,
    amenities: [...APARTMENT_AMENITIES, 'inverter', 'water_heater'],
    ...SAMPLE_CONDITIONS.solar,
    images: ['exterior-07', 'living-room-08', 'kitchen-02', 'bathroom-02'],
  },
  {
    owner: 'yetunde',
    ageDays: 345,
    title: 'Poolside retreat in Jericho',
    type: 'shortlet',
    description:
      'Take the morning train from Lagos and be in the pool by noon. Four bedrooms open onto a shaded veranda, and the only noise is birdsong.',
    address: '6 Kudeti Avenue',
    locationId: 2007, // Jericho
    latitude: 7.3975,
    longitude: 3.8642,
    priceKobo: 120_000_00,
    priceUnit: 'night',
    bedroomCount: 4,
    bathroomCount: 4,
    maxGuests: 8,
    isFurnished: true,
    cancellationPolicy: 'moderate',
    amenities: [...SHORTLET_AMENITIES, 'pool', 'parking', 'security'],
    ...SAMPLE_CONDITIONS.nightGenerator,
    images: ['pool-05', 'living-room-04', 'bedroom-01', 'bedroom-04', 'dining-02', 'bathroom-02'],
  },
  {
    owner: 'yetunde',
    ageDays: 33,
    title: 'Garden rooms at Agodi Guest House',
    type: 'hotel',
    description:
      'Seven restful rooms in a converted residence beside Agodi Gardens. The cook makes breakfast to order.',
    address: '3 Parliament Road',
    locationId: 1997, // Agodi GRA
    latitude: 7.4078,
    longitude: 3.9157,
    priceKobo: 28_000_00,
    priceUnit: 'night',
    isFurnished: true,
    roomCount: 7,
    amenities: [...HOTEL_AMENITIES, 'breakfast'],
    images: ['bedroom-01', 'bathroom-02', 'dining-02', 'exterior-04'],
  },
];
