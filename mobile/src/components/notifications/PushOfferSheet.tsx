import type { ReactElement } from 'react';
import { usePushPermission } from '../../hooks/usePushPermission';
import {
  markPushOfferAnswered,
  usePushOfferStore,
  type PushOfferReason,
} from '../../stores/pushOfferStore';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';

const OFFERS: Record<PushOfferReason, { title: string; message: string }> = {
  savedSearch: {
    title: 'Hear about new places first',
    message: 'We can tell you as soon as a place that matches your search is verified.',
  },
  booking: {
    title: 'Keep up with your booking',
    message: 'We can tell you when the owner replies or anything about your stay changes.',
  },
  message: {
    title: 'Never miss a reply',
    message: 'We can tell you as soon as someone answers your message.',
  },
  inspection: {
    title: 'Never miss an inspection',
    message: 'We can tell you when the owner answers, and remind you on the day.',
  },
  rentalRequest: {
    title: 'Hear from owners first',
    message: 'We can tell you as soon as an owner responds to your request.',
  },
  listing: {
    title: 'Never miss a booking',
    message: 'We can tell you when your listing is verified and when a tenant books it.',
  },
  ticket: {
    title: 'Know when we reply',
    message: 'We can tell you as soon as our support team answers.',
  },
  ticketQueue: {
    title: 'Never keep anyone waiting',
    message: 'We can tell you as soon as a ticket needs an answer.',
  },
};

/** Explains the benefit before the system prompt, which iOS shows only once. */
export function PushOfferSheet(): ReactElement | null {
  const { activeReason, answeredReasons } = usePushOfferStore();
  const { permission, requestPermission } = usePushPermission();
  if (!activeReason) return null;

  const closeOffer = (): void => markPushOfferAnswered(activeReason);
  const acceptOffer = (): void => {
    closeOffer();
    requestPermission();
  };

  return (
    <ConfirmationSheet
      {...OFFERS[activeReason]}
      isOpen={permission === 'requestable' && !answeredReasons.includes(activeReason)}
      onClose={closeOffer}
      variant="primary"
      confirmLabel="Turn on notifications"
      onConfirm={acceptOffer}>
      <ListRow
        leading={<IconCircle icon="notifications-outline" />}
        title="No adverts"
        subtitle="Choose what you hear about in Notifications."
      />
    </ConfirmationSheet>
  );
}
