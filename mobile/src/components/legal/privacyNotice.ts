import type { LegalDocument } from './LegalDocumentView';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  revisionDate: '2027-01-08',
  summary:
    'We collect what it takes to run your bookings. We do not sell it or use it for adverts, and you can download or delete it.',
  sections: [
    {
      heading: 'Who is responsible',
      paragraphs: [
        'Zaure is the controller of your personal data under the Nigeria Data Protection Act 2023. To reach us about it, open Help and support in Profile.',
      ],
    },
    {
      heading: 'What we collect',
      paragraphs: [
        'Your account: your name, your email or phone number, your photo if you add one, and your password in a scrambled form that we cannot read.',
        'What you do on Zaure: listings, bookings, payments, messages, reviews, rental requests, inspections, saved places, saved searches, support tickets, reports and the people you block. Owners also give us a bank account for payouts, and any calendar links they add. Card numbers go straight to the payment provider, and we never see them.',
        'From your phone, only if you allow it: your position, to find places near you or set a listing’s pin; the photos you choose, from which we remove location details; and an address for sending notifications to the phone.',
        'To keep Zaure working: your IP address, to limit repeated sign-in attempts, and crash reports that carry no name or contact details.',
      ],
    },
    {
      heading: 'Why we use it',
      paragraphs: [
        'To carry out our agreement with you: your account, bookings, refunds and payouts. To meet our legal duty to keep financial records. For our legitimate interest in checking listings and preventing fraud.',
        'Location, photos and notifications depend on your consent, which you can withdraw in your phone’s settings. We do not profile you. A person decides whether a listing is verified or an account is suspended.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'Other people see your name, your photo and when you joined, beside your listings, bookings, reviews, requests and messages. They never see your email or phone number.',
        'The public sees only a listing’s area and an approximate pin. The full address goes to a tenant with a confirmed booking or an accepted inspection.',
        'Our team sees what it needs to verify listings, give support and look into reports, including a message that its recipient reports. The companies that handle hosting, payments, email, notifications and crash reports for us get only what their job needs. If one is outside Nigeria, the Act’s rules on transfers abroad apply. We give data to an authority only when the law requires it.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'We keep your data while you have an account. When you choose Delete my data, in the app or on our web page, we hide your listings and requests at once and erase your data within 30 days. Until it is erased, you can change your mind.',
        'Erasure removes your name, contact details, password, photos, saved items and everything you wrote, and cancels stays that have not started. Bookings, payments, star ratings and the log of our team’s actions stay in our records under “Deleted user”. Bank details stay only until we have paid what we owe you. If a guest is staying at your place, its address stays until they leave.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'In Profile you can see, correct, download and delete your data. You can also ask support to restrict how we use it, or object to a use.',
        'If you are not satisfied with our answer, you can complain to the Nigeria Data Protection Commission. If a breach puts you at risk, we will tell the Commission and you as the Act requires.',
        'Zaure is for adults. If you believe that someone under 18 has an account, tell support.',
      ],
    },
  ],
};
