import type { LoginName } from './testLogins';

export interface SampleTicket {
  user: LoginName;
  subject: string;
  /** The ticket refers to the user's latest booking of this listing. */
  listingTitle?: string;
  openedHoursAgo: number;
  body: string;
  /** They alternate between support and the user, and start with support. */
  replies?: string[];
  isResolved?: boolean;
}

export const SAMPLE_TICKETS: SampleTicket[] = [
  {
    user: 'amaka',
    subject: 'Receipt for my office',
    openedHoursAgo: 600,
    body: 'My office needs a receipt for my stay in Abuja. Where do I find it?',
    replies: [
      'Open the booking and tap Receipt. You can share it as a PDF.',
      'Found it, thank you.',
    ],
    isResolved: true,
  },
  {
    user: 'amaka',
    subject: 'When will my refund arrive?',
    listingTitle: 'Beach chalets at Eleko Sands',
    openedHoursAgo: 90,
    body: 'I cancelled this booking. The app says refunded, but I have not had an alert.',
    replies: [
      'Hello Amaka. The refund has left our side and goes to the card you paid with. Please check your statement, as not every bank sends an alert.',
      'It is on my statement. Thank you.',
    ],
    isResolved: true,
  },
  {
    user: 'boma',
    subject: 'I have not been paid',
    openedHoursAgo: 29,
    body: 'My guests checked out weeks ago and nothing has entered my account. What do I need to do?',
  },
  {
    user: 'amaka',
    subject: 'Can I add a third guest?',
    listingTitle: '2-bed near the lagoon',
    openedHoursAgo: 5,
    body: 'I booked for two, but my sister wants to join us. Do I need to book again?',
    replies: [
      'No need. The price is for the whole place, so there is nothing more to pay. Message Tunde so that he can give her name to the gate.',
    ],
  },
  {
    user: 'chidi',
    subject: 'Tenancy agreement',
    listingTitle: 'Serviced 3-bed flat',
    openedHoursAgo: 1,
    body: 'If the owner accepts, do I get the tenancy agreement from you or from him?',
  },
];
