import { HOLD_DURATION_MINUTES, OWNER_RESPONSE_HOURS } from '@zaure/domain/bookings';
import { formatNaira } from '@zaure/domain/money';
import { RESET_CODE_LIFETIME_MINUTES } from '@zaure/domain/passwordReset';
import { MAX_USSD_AMOUNT_KOBO } from '@zaure/domain/payments';
import { ACCOUNT_CHANGE_DELAY_HOURS } from '@zaure/domain/payouts';
import { SERVICE_FEE_PERCENT } from '@zaure/domain/pricing';
import { ERASURE_DELAY_DAYS } from '@zaure/domain/privacy';
import type { IconName } from '../common/Icon';

export const HELP_TOPICS = ['Booking a place', 'Listing a property', 'Your account'] as const;

export interface HelpArticle {
  /** The last segment of the article's link. */
  slug: string;
  topic: (typeof HELP_TOPICS)[number];
  icon: IconName;
  title: string;
  /** The short answer. */
  summary: string;
  paragraphs: string[];
}

/** Bundled with the app, so that they are readable offline and signed out. */
export const HELP_ARTICLES: HelpArticle[] = [
  {
    slug: 'problem',
    topic: 'Booking a place',
    icon: 'alert-circle-outline',
    title: 'A problem with my stay',
    summary: 'Open the booking and tap Report a problem within 24 hours of check-in.',
    paragraphs: [
      'Report it if you cannot get in, the place is not as described, or you are asked for extra fees. We put the owner’s payout on hold at once and open a ticket for you.',
      'We then look into it. We either cancel the booking and refund all or part of what you paid, or release the payout to the owner. Do not cancel the booking yourself while you wait: you would get only what its cancellation policy allows.',
      'We pay the owner 24 hours after check-in. You can still report a problem later, but once that transfer has started we cannot hold the money or refund you in the app.',
    ],
  },
  {
    slug: 'price',
    topic: 'Booking a place',
    icon: 'pricetag-outline',
    title: 'What will I pay?',
    summary: `The owner’s price plus a ${SERVICE_FEE_PERCENT}% service fee, and nothing else.`,
    paragraphs: [
      'Prices in search already include the fee, and checkout shows the full breakdown before you pay.',
      'Every owner confirms that there is no agency, legal, caution or inspection fee. If anyone asks you for one, do not pay it. Tell us instead.',
      'Pay only in the app. We cannot refund money that you send to an owner or an agent directly.',
    ],
  },
  {
    slug: 'confirmation',
    topic: 'Booking a place',
    icon: 'calendar-outline',
    title: 'When is my booking confirmed?',
    summary: `Hotels and short-lets are confirmed when you pay. For an apartment, the owner has up to ${OWNER_RESPONSE_HOURS} hours to accept.`,
    paragraphs: [
      'If the owner declines or does not answer in time, you get all your money back. You can also cancel for a full refund while you wait.',
      'The full address appears in your booking once it is confirmed. Check-in is from 2 pm and check-out is by 11 am, Lagos time.',
    ],
  },
  {
    slug: 'payment',
    topic: 'Booking a place',
    icon: 'card-outline',
    title: 'My payment did not go through',
    summary: `We hold your dates for ${HOLD_DURATION_MINUTES} minutes from when you tap Pay, so you can try again.`,
    paragraphs: [
      `You can pay by card, by bank transfer, or by USSD for up to ${formatNaira(MAX_USSD_AMOUNT_KOBO)}. If your bank does not answer, we check what happened to that payment before you can start another.`,
      'If you were debited and the booking still says it is not paid, do not pay again. We keep checking, and tell you when the money arrives.',
      'Money that arrives late still books your dates if they are free, and is refunded in full if they are not. We also refund a second payment, or a transfer of the wrong amount.',
    ],
  },
  {
    slug: 'cancelling',
    topic: 'Booking a place',
    icon: 'return-down-back-outline',
    title: 'Cancelling and refunds',
    summary:
      'Open the booking and tap Cancel booking. You see the exact refund before you confirm.',
    paragraphs: [
      'Flexible policy: you get the total back if you cancel at least 24 hours before check-in.',
      'Moderate policy: you get half the total back if you cancel at least 5 days before check-in.',
      'After those times there is no refund, and after check-in only support can cancel. If the owner cancels, you always get the total back.',
      'A refund goes to the card or account you paid from. Follow it in the booking, or under Payments in Profile.',
    ],
  },
  {
    slug: 'verification',
    topic: 'Listing a property',
    icon: 'shield-checkmark-outline',
    title: 'Getting my listing verified',
    summary: 'Our team checks every listing before it appears in search.',
    paragraphs: [
      'Switch to owner mode in Profile, add your listing with 3 to 30 photos, and submit it. We check who you are, that you may let the place, that the address matches the pin, and that the photos and the price are true.',
      'If something needs to change, we tell you what. Fix it and submit again.',
      'Changing the price, address, area or pin sends a listing back for checking, and it leaves search until then. Bookings that you already have are not affected.',
    ],
  },
  {
    slug: 'payouts',
    topic: 'Listing a property',
    icon: 'wallet-outline',
    title: 'When do I get paid?',
    summary: 'We send your full price to your bank account 24 hours after check-in.',
    paragraphs: [
      'The tenant pays the service fee, so nothing comes out of your price. If you accept a request after check-in time, the 24 hours start when you accept.',
      `Payouts wait until you add a bank account. Changing the account needs your password and pauses payouts for ${ACCOUNT_CHANGE_DELAY_HOURS} hours, to keep your money safe.`,
      'If a payout fails, check your bank account, then open the payout in Earnings and retry it.',
    ],
  },
  {
    slug: 'payout-hold',
    topic: 'Listing a property',
    icon: 'pause-circle-outline',
    title: 'Why is my payout on hold?',
    summary:
      'The tenant reported a problem, so we hold that booking’s money while we look into it.',
    paragraphs: [
      'Your other bookings are paid as usual. To give your side, open the booking and tap Get help with this booking.',
      'If all is well, we release the payout. If we refund the tenant, the booking is cancelled and your share goes down in the same proportion: after a refund of half the total, you get half your price.',
    ],
  },
  {
    slug: 'sign-in',
    topic: 'Your account',
    icon: 'key-outline',
    title: 'I cannot sign in',
    summary: 'Tap Forgot password on the sign-in screen, and we email you a code.',
    paragraphs: [
      `The code works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. Resetting your password signs you out on every other phone.`,
      'If your account has only a phone number, email us that number and we will call it with a code. Tap “Forgot password?”, type your number, then tap “Enter it”.',
      'After 10 wrong passwords, wait 15 minutes or reset your password. If the app says that your account is suspended, email us.',
    ],
  },
  {
    slug: 'deletion',
    topic: 'Your account',
    icon: 'trash-outline',
    title: 'Deleting my data',
    summary: `Tap Delete my data in Profile. We erase your personal data within ${ERASURE_DELAY_DAYS} days.`,
    paragraphs: [
      'Your listings and rental requests are hidden at once. You can withdraw the request at any time before we erase your data.',
      'Erasing removes your name, contact details, photos, saved items and everything you wrote. Your upcoming stays are cancelled under their policies, and your guests’ upcoming stays are refunded in full.',
      'We keep booking and payment records without your name, and your bank details only until any money we owe you is paid. If a guest is staying at your place, its address stays until they leave.',
    ],
  },
];
