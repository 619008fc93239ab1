import { SERVICE_FEE_PERCENT } from '@zaure/domain/pricing';
import type { ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';
import ProtectedPaymentArtwork from '../../../assets/introduction/protected-payment.svg';
import VerifiedHomeArtwork from '../../../assets/introduction/verified-home.svg';
import WholePriceArtwork from '../../../assets/introduction/whole-price.svg';
import type { IconName } from '../common/Icon';

export interface Highlight {
  icon: IconName;
  label: string;
}

export interface IntroductionPageContent {
  Artwork: ComponentType<SvgProps>;
  title: string;
  message: string;
  highlights: [Highlight, Highlight];
}

export const INTRODUCTION_PAGES: IntroductionPageContent[] = [
  {
    Artwork: VerifiedHomeArtwork,
    title: 'Homes we have checked',
    message:
      'Our team verifies every apartment, hotel and short-let before it appears in your search.',
    highlights: [
      { icon: 'shield-checkmark', label: 'Verified by our team' },
      { icon: 'star', label: 'Reviews from real stays' },
    ],
  },
  {
    Artwork: WholePriceArtwork,
    title: 'The price is the whole price',
    message: `What you see includes our ${SERVICE_FEE_PERCENT}% service fee. Nothing is added after checkout.`,
    highlights: [
      { icon: 'checkmark-circle', label: 'No agency fee' },
      { icon: 'checkmark-circle', label: 'No inspection fee' },
    ],
  },
  {
    Artwork: ProtectedPaymentArtwork,
    title: 'Your money is protected',
    message: 'Pay in the app. We hold your money until a day after you check in.',
    highlights: [
      { icon: 'card', label: 'Card, transfer or USSD' },
      { icon: 'refresh-circle', label: 'Refunded if declined' },
    ],
  },
];
