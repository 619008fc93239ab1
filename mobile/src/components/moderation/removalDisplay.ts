import type { RemovableContentType } from '@zaure/domain/moderation';

interface RemovalDisplay {
  buttonLabel: string;
  title: string;
  consequence: string;
  confirmLabel: string;
  successMessage: string;
  presetReasons: Record<string, string>;
}

const TEXT_REASONS = {
  Abusive: 'It has abusive or offensive words.',
  Privacy: 'It shares someone’s private details.',
  Spam: 'It is spam or advertising.',
};

export const REMOVAL_DISPLAY: Record<RemovableContentType, RemovalDisplay> = {
  listing: {
    buttonLabel: 'Take down',
    title: 'Take down this listing?',
    consequence:
      'It leaves search until it is verified again, and its bookings stay. The owner will see your reason.',
    confirmLabel: 'Take down listing',
    successMessage: 'The listing is taken down.',
    presetReasons: {
      Fake: 'We could not confirm that this place is yours to let.',
      Misleading: 'The photos or details do not match the place.',
      'Extra fees': 'Tenants were asked for fees that are not in the price.',
    },
  },
  rental_request: {
    buttonLabel: 'Take down',
    title: 'Take down this request?',
    consequence:
      'It closes for good, and owners no longer see it. The tenant will see your reason.',
    confirmLabel: 'Take down request',
    successMessage: 'The request is taken down.',
    presetReasons: TEXT_REASONS,
  },
  review: {
    buttonLabel: 'Hide',
    title: 'Hide this review?',
    consequence:
      'It leaves the listing and no longer counts in the rating. Its author will see your reason.',
    confirmLabel: 'Hide review',
    successMessage: 'The review is hidden.',
    presetReasons: TEXT_REASONS,
  },
};
