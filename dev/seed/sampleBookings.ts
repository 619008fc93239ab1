import type { LoginName } from './testLogins';

export interface SampleBooking {
  title: string;
  tenant: LoginName;
  /** The start date in days from today. */
  startDay: number;
  periodCount: number;
  /** Defaults to a few days before the start date. */
  bookedHoursAgo?: number;
  /** What happens a few hours after the payment. */
  action?: 'accept' | 'decline' | 'cancel';
  isPayoutFailing?: boolean;
}

const SHORT_LET = '2-bed near the lagoon';
const HOTEL = 'Deluxe rooms at Palm Court';
const YEARLY_FLAT = 'Serviced 3-bed flat';
const MONTHLY_STUDIO = 'Studio off Herbert Macaulay';

/** Amaka is left out, so that her history has only the bookings that name her. */
const OTHER_TENANTS = ['chidi', 'zainab', 'emeka', 'funke'] as const;

/** Stays of two to five nights, by tenants in rotation. */
export function createPastStays(title: string, startDays: number[]): SampleBooking[] {
  return startDays.map((startDay, index) => ({
    title,
    tenant: OTHER_TENANTS[(title.length + index) % OTHER_TENANTS.length] ?? 'chidi',
    startDay,
    periodCount: 2 + (Math.abs(startDay) % 4),
  }));
}

// prettier-ignore
const AMAKA_BOOKINGS: SampleBooking[] = [
  { title: 'Designer 1-bed in Wuse 2', tenant: 'amaka', startDay: -120, periodCount: 4 },
  { title: SHORT_LET, tenant: 'amaka', startDay: -52, periodCount: 2 },
  { title: 'Newly built 2-bed flat', tenant: 'amaka', startDay: 21, periodCount: 1, bookedHoursAgo: 170, action: 'decline' },
  { title: 'Garden rooms at Agodi Guest House', tenant: 'amaka', startDay: -4, periodCount: 2 },
  { title: 'Beach chalets at Eleko Sands', tenant: 'amaka', startDay: 15, periodCount: 2, bookedHoursAgo: 100, action: 'cancel' },
  { title: SHORT_LET, tenant: 'amaka', startDay: 7, periodCount: 3, bookedHoursAgo: 26 },
  { title: MONTHLY_STUDIO, tenant: 'amaka', startDay: 40, periodCount: 3, bookedHoursAgo: 3 },
];

// prettier-ignore
const TUNDE_GUEST_BOOKINGS: SampleBooking[] = [
  ...createPastStays(SHORT_LET, [-176, -157, -133, -110, -95, -83, -70, -62, -43, -31, -22, -13]),
  ...createPastStays(HOTEL, [-168, -145, -121, -100, -77, -36, -27, -13, -6]),
  { title: MONTHLY_STUDIO, tenant: 'emeka', startDay: -150, periodCount: 3, action: 'accept' },
  { title: HOTEL, tenant: 'funke', startDay: -3, periodCount: 2, isPayoutFailing: true },
  { title: SHORT_LET, tenant: 'zainab', startDay: -5, periodCount: 5 },
  { title: HOTEL, tenant: 'emeka', startDay: 0, periodCount: 3 },
  { title: HOTEL, tenant: 'funke', startDay: 0, periodCount: 2 },
  { title: HOTEL, tenant: 'chidi', startDay: 1, periodCount: 4 },
  { title: HOTEL, tenant: 'zainab', startDay: 12, periodCount: 2, bookedHoursAgo: 50 },
  { title: SHORT_LET, tenant: 'funke', startDay: 26, periodCount: 2, bookedHoursAgo: 200, action: 'cancel' },
  { title: YEARLY_FLAT, tenant: 'chidi', startDay: 27, periodCount: 1, bookedHoursAgo: 17 },
];

export const DISPUTED_BOOKING: SampleBooking = {
  title: 'Designer 1-bed in Wuse 2',
  tenant: 'zainab',
  startDay: 1,
  periodCount: 3,
  bookedHoursAgo: 72,
};

export const FAILED_REFUND_BOOKING: SampleBooking = {
  title: 'Beach chalets at Eleko Sands',
  tenant: 'emeka',
  startDay: 30,
  periodCount: 2,
  bookedHoursAgo: 60,
};

/** Gives its listing an "Available from" date. */
const ACTIVE_TENANCY_BOOKING: SampleBooking = {
  title: 'Open-plan 2-bed, paid monthly',
  tenant: 'funke',
  startDay: -9,
  periodCount: 4,
  action: 'accept',
};

export const SAMPLE_BOOKINGS = [
  ...AMAKA_BOOKINGS,
  ...TUNDE_GUEST_BOOKINGS,
  ACTIVE_TENANCY_BOOKING,
  DISPUTED_BOOKING,
  FAILED_REFUND_BOOKING,
];

/** The blocked dates in days from today, by listing title. */
export const SAMPLE_OWNER_BLOCKS = { [SHORT_LET]: [14, 15, 16, 21, 22], [HOTEL]: [18, 19] };

/** Boma has none, so his payouts wait for one. */
export const SAMPLE_BANK_ACCOUNTS = [
  { owner: 'tunde', bankCode: '058', accountNumber: '0123454821' },
  { owner: 'halima', bankCode: '057', accountNumber: '2087310952' },
  { owner: 'yetunde', bankCode: '044', accountNumber: '0761528034' },
] as const;
