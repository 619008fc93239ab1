import {
  MAX_FEED_COUNT,
  SYNC_INTERVAL_MINUTES,
  type CalendarFeed,
} from '@zaure/domain/calendarSync';
import { useState, type ReactElement } from 'react';
import { useRemoveFeedMutation } from '../../api/calendarSync';
import { useMutationSheet } from '../../hooks/useMutationSheet';
import { showToast } from '../../lib/toasts';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconCard } from '../common/IconCard';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { FeedCard } from './FeedCard';

interface ImportSectionProps {
  listingId: string;
  feeds: CalendarFeed[];
}

export function ImportSection({ listingId, feeds }: ImportSectionProps): ReactElement {
  const removeMutation = useRemoveFeedMutation(listingId);
  const sheet = useMutationSheet(removeMutation);
  // selectedFeed is not cleared, so the sheet keeps its text while it closes.
  const [selectedFeed, setSelectedFeed] = useState<CalendarFeed>();

  function openSheet(feed: CalendarFeed): void {
    setSelectedFeed(feed);
    sheet.open();
  }

  function handleRemoveSuccess(): void {
    sheet.close();
    showToast('success', 'Calendar removed.');
  }

  return (
    <Section title="Other calendars">
      <AppText variant="small" color="textMuted" className="-mt-2">
        Nights taken there are blocked on Zaure. We check every {SYNC_INTERVAL_MINUTES} minutes.
      </AppText>
      {feeds.map((feed) => (
        <FeedCard
          key={feed.id}
          listingId={listingId}
          feed={feed}
          onRemove={() => openSheet(feed)}
        />
      ))}
      {feeds.length === 0 && (
        <IconCard
          icon="calendar-outline"
          title="No calendars yet"
          subtitle="Add Airbnb, Booking.com, Google or any calendar with an iCal link."
        />
      )}
      {feeds.length >= MAX_FEED_COUNT && (
        <Notice
          tone="neutral"
          message={`You have ${MAX_FEED_COUNT} calendars, the most for one listing. Remove one to add another.`}
        />
      )}
      {selectedFeed && (
        <ConfirmationSheet
          {...sheet.props}
          title={`Remove ${selectedFeed.name}?`}
          message="Its nights will open for booking on Zaure, and we will stop checking it. Nothing changes in the calendar itself."
          confirmLabel="Remove calendar"
          onConfirm={() =>
            removeMutation.mutate(selectedFeed.id, { onSuccess: handleRemoveSuccess })
          }
        />
      )}
    </Section>
  );
}
