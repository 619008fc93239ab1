import type { IconName } from '../common/Icon';

interface Highlight {
  icon: IconName;
  label: string;
}

export interface IntroductionPageContent {
  icon: IconName;
  title: string;
  message: string;
  highlights: [Highlight, Highlight];
}

export const INTRODUCTION_PAGES: IntroductionPageContent[] = [
  {
    icon: 'home',
    title: 'Homes we have checked',
    message:
      'Our team verifies every apartment, hotel and short-let before it appears in your search.',
    highlights: [
      { icon: 'shield-checkmark', label: 'Verified' },
      { icon: 'star', label: 'Reviews from real stays' },
    ],
  },
  {
    icon: 'pricetag',
    title: 'The price is the whole price',
    message: 'What you see includes our 5% service fee. Nothing is added after checkout.',
    highlights: [
      { icon: 'checkmark-circle', label: 'No agency fee' },
      { icon: 'checkmark-circle', label: 'No inspection fee' },
    ],
  },
  {
    icon: 'lock-closed',
    title: 'Your money is protected',
    message: 'Pay in the app. We hold your money until a day after you check in.',
    highlights: [
      { icon: 'card', label: 'Card, transfer or USSD' },
      { icon: 'refresh-circle', label: 'Refunded if declined' },
    ],
  },
];
