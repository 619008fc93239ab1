import type { LegalDocument } from './LegalDocumentView';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  revisionDate: '2027-01-08',
  summary:
    'The total you see before you pay is the whole price. Pay only in the app, and the owner gets the money after you check in.',
  sections: [
    {
      heading: 'What Zaure does',
      paragraphs: [
        'Zaure lets owners list apartments, hotels and short-lets in Nigeria, and lets tenants book and pay for them. We do not own or manage these places. A booking is an agreement between the tenant and the owner, and we collect the payment for it.',
        'Every date and deadline in the app is in Lagos time.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You must be 18 or older and use your real name. One account can both book and list. Keep your password and any code we send you to yourself, and tell support at once if someone else gets in.',
      ],
    },
    {
      heading: 'The price',
      paragraphs: [
        'A tenant pays the owner’s price for the nights, months or years booked, plus a 5% service fee. Nothing is added after checkout.',
        'An owner must not ask for an agency, legal, caution or inspection fee, or for payment outside the app. We cannot refund money that was paid outside the app.',
      ],
    },
    {
      heading: 'Booking',
      paragraphs: [
        'When you tap Pay, we hold your dates for 15 minutes. If your money arrives later and the dates have been taken, we refund all of it.',
        'Payment confirms a hotel or short-let at once. For an apartment, the owner has 48 hours to accept. If the owner declines or does not answer, or you cancel while you wait, you get everything back.',
        'Check-in is from 2 pm and check-out is by 11 am. Bring no more guests than you booked for, and leave the place as you found it.',
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        'Each booking keeps the policy shown at checkout. Flexible: you get the total back if you cancel at least 24 hours before check-in. Moderate: you get half the total back if you cancel at least 5 days before check-in. After that there is no refund. The app shows the exact amount before you confirm.',
        'If the owner cancels, you get the total back. After check-in, only support can cancel a booking.',
        'If you cannot get in, the place is not as described or you are asked for extra fees, report it from the booking within 24 hours of check-in. We then hold the owner’s payout while we look into it.',
      ],
    },
    {
      heading: 'Listing a property',
      paragraphs: [
        'List only a place that you own or are allowed to let, with true details and your own photos. You are responsible for its safety, and for the laws and taxes that apply to it.',
        'We check a listing’s details and photos before it appears in search, and again when its price or address changes. That check is not a legal search of title.',
        'We send your price to your own bank account 24 hours after check-in, or after you accept if that is later. Changing the bank account delays payouts by 48 hours.',
      ],
    },
    {
      heading: 'Reviews, photos and messages',
      paragraphs: [
        'What you post stays yours, and you allow us to show it on Zaure. A tenant can review a completed stay once.',
        'Do not post anything false, abusive or unlawful, or another person’s private details. We do not tolerate such content: we may hide or take it down, and suspend an account that breaks these terms.',
        'You can report a listing, review, rental request, message or person, and our team looks at every report. You can also block someone from your chat with them.',
      ],
    },
    {
      heading: 'Leaving, changes and the law',
      paragraphs: [
        'You can leave at any time with Delete my data in Profile. If we change these terms, a booking that you already made keeps its price and its cancellation policy.',
        'Nigerian law applies. Nothing here takes away your rights under the Federal Competition and Consumer Protection Act or your state’s tenancy law. For a question or a complaint, open Help and support in Profile.',
      ],
    },
  ],
};
