import type { RentalRequestInput } from '@zaure/domain/rentalRequests';
import type { LoginName } from './testLogins';

export interface SampleResponse {
  owner: LoginName;
  sentHoursAgo: number;
  listingTitle?: string;
  message: string;
}

export interface SampleRentalRequest extends Omit<RentalRequestInput, 'moveInDate'> {
  tenant: LoginName;
  postedHoursAgo: number;
  /** Counted from the day of posting. Absent when the date is flexible. */
  moveInAfterDays?: number;
  closedHoursAgo?: number;
  /** Oldest first. */
  responses?: SampleResponse[];
}

/** Oldest first. */
export const SAMPLE_RENTAL_REQUESTS: SampleRentalRequest[] = [
  {
    tenant: 'amaka',
    postedHoursAgo: 620,
    closedHoursAgo: 480,
    type: 'shortlet',
    locationId: 1798, // Wuse 2
    locationText: 'Near Aminu Kano Crescent',
    budgetKobo: 80_000_00,
    budgetUnit: 'night',
    moveInAfterDays: 9,
    furnishing: 'furnished',
    note: 'Four nights for a conference. I need a desk and good Wi-Fi.',
    responses: [
      {
        owner: 'halima',
        sentHoursAgo: 610,
        message: 'Good afternoon. Which nights exactly? I may have a one-bedroom free that week.',
      },
    ],
  },
  {
    tenant: 'emeka',
    postedHoursAgo: 290,
    type: 'apartment',
    locationId: 859, // Port Harcourt
    locationText: 'Trans Amadi or Old GRA',
    budgetKobo: 700_000_00,
    budgetUnit: 'month',
    moveInAfterDays: 45,
    furnishing: 'furnished',
    note: 'Six-month posting for two engineers. The company needs a receipt each month.',
    responses: [
      {
        owner: 'boma',
        sentHoursAgo: 284,
        listingTitle: 'Furnished 2-bed for project staff',
        message: 'This one is inside Trans Amadi, with a desk in each room.',
      },
    ],
  },
  {
    tenant: 'zainab',
    postedHoursAgo: 260,
    type: 'apartment',
    locationId: 1770, // Gwarinpa
    locationText: 'Third Avenue',
    budgetKobo: 5_000_000_00,
    budgetUnit: 'year',
    furnishing: 'unfurnished',
    note: 'For my parents, so a bungalow or a ground floor, please.',
  },
  {
    tenant: 'chidi',
    postedHoursAgo: 220,
    type: 'apartment',
    locationId: 1978, // Yaba
    locationText: 'Close to UNILAG',
    budgetKobo: 200_000_00,
    budgetUnit: 'month',
    moveInAfterDays: 30,
    furnishing: 'any',
    note: 'A self-contain for my younger brother. A prepaid meter is a must.',
    responses: [
      {
        owner: 'tunde',
        sentHoursAgo: 212,
        listingTitle: 'Studio off Herbert Macaulay',
        message: 'It has its own prepaid meter, and the main gate is ten minutes away by bus.',
      },
    ],
  },
  {
    tenant: 'amaka',
    postedHoursAgo: 196,
    type: 'apartment',
    locationId: 844, // Lagos
    locationText: 'Ajah, Sangotedo or Gbagada',
    budgetKobo: 4_000_000_00,
    budgetUnit: 'year',
    moveInAfterDays: 60,
    furnishing: 'unfurnished',
    note: 'Three bedrooms or more in a gated estate, on a street that does not flood.',
    responses: [
      {
        owner: 'yetunde',
        sentHoursAgo: 185,
        message: 'My tenant in Sangotedo leaves next month. Shall I tell you when it is listed?',
      },
      {
        owner: 'boma',
        sentHoursAgo: 163,
        listingTitle: '4-bed terrace in a gated estate',
        message:
          'Good day, Amaka. This terrace is within your budget, and the estate stayed dry all through last rainy season.',
      },
    ],
  },
  {
    tenant: 'funke',
    postedHoursAgo: 75,
    type: 'hotel',
    locationId: 553, // Ikeja
    locationText: 'Close to the airport',
    budgetKobo: 60_000_00,
    budgetUnit: 'night',
    moveInAfterDays: 24,
    furnishing: 'any',
    note: 'Three rooms for wedding guests, Friday to Sunday, with breakfast.',
  },
  {
    tenant: 'funke',
    postedHoursAgo: 50,
    type: 'apartment',
    locationId: 1851, // Ajah
    locationText: 'Abraham Adesanya',
    budgetKobo: 3_000_000_00,
    budgetUnit: 'year',
    furnishing: 'any',
    note: '',
  },
  {
    tenant: 'emeka',
    postedHoursAgo: 25,
    type: 'shortlet',
    locationId: 1977, // Victoria Island
    locationText: 'Oniru',
    moveInAfterDays: 16,
    furnishing: 'furnished',
    note: 'Family of four visiting for two weeks. A pool would be a plus.',
  },
  {
    tenant: 'zainab',
    postedHoursAgo: 2,
    type: 'apartment',
    locationId: 1924, // Lekki
    locationText: 'Near Admiralty Way',
    budgetKobo: 500_000_00,
    budgetUnit: 'month',
    moveInAfterDays: 27,
    furnishing: 'furnished',
    note: 'Moving for work. I need steady power and parking for one car.',
  },
];
