import type { BookingRole } from '@zaure/domain/bookings';
import type { LoginName } from './testLogins';

export interface SampleConversation {
  listingTitle: string;
  tenant: LoginName;
  startedHoursAgo: number;
  /** Oldest first. */
  messages: [sender: BookingRole, body: string][];
  /** The number of final messages that their recipient has not read. Defaults to 0. */
  unreadCount?: number;
}

/** Oldest first. */
// prettier-ignore
export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    listingTitle: 'Newly built 2-bed flat',
    tenant: 'amaka',
    startedHoursAgo: 160,
    messages: [
      ['owner', 'Sorry I had to decline, Amaka. The painters need three more weeks.'],
      ['tenant', 'No wahala. The refund has already come in.'],
    ],
  },
  {
    listingTitle: 'Garden rooms at Agodi Guest House',
    tenant: 'amaka',
    startedHoursAgo: 49,
    messages: [
      ['tenant', 'Ẹ ǹlẹ́ ma. I think I left my charger in room 4.'],
      ['owner', 'Ẹ ǹlẹ́ o! We found it. I can send it to Lagos by courier tomorrow.'],
      ['tenant', 'Ẹ ṣé gan-an. We loved the garden.'],
    ],
  },
  {
    listingTitle: 'Deluxe rooms at Palm Court',
    tenant: 'emeka',
    startedHoursAgo: 27,
    messages: [
      ['tenant', 'My flight from Enugu lands at 9 pm. Is a late check-in okay?'],
      ['owner', 'Yes, reception is open all night. Safe trip.'],
    ],
  },
  {
    listingTitle: 'Sea-breeze 1-bed in Oniru',
    tenant: 'amaka',
    startedHoursAgo: 24,
    messages: [
      ['tenant', 'Hello. Does the street flood in the rainy season?'],
      ['owner', 'Not on our side. The estate rebuilt its drains last year.'],
      ['owner', 'You are welcome to come and see it on Saturday.'],
    ],
    unreadCount: 2,
  },
  {
    listingTitle: 'Serviced 3-bed flat',
    tenant: 'chidi',
    startedHoursAgo: 16,
    messages: [
      ['tenant', 'Good day sir. I just sent a request for the flat. It is for me, my wife and our two children.'],
      ['owner', 'Thank you, Chidi. I will answer it tomorrow.'],
      ['tenant', 'Does it have its own prepaid meter?'],
    ],
    unreadCount: 1,
  },
  {
    listingTitle: '2-bed near the lagoon',
    tenant: 'zainab',
    startedHoursAgo: 2,
    messages: [['tenant', 'Should I leave the keys with security when we check out?']],
    unreadCount: 1,
  },
  {
    listingTitle: '2-bed near the lagoon',
    tenant: 'amaka',
    startedHoursAgo: 1,
    messages: [
      ['tenant', 'Hello Tunde. Does the inverter carry the ACs at night?'],
      ['owner', 'Hello Amaka. Yes, both bedrooms. The estate generator covers the rest.'],
      ['owner', 'I’ll send your gate code next week.'],
    ],
  },
];
