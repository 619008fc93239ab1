import type { BookingGroup } from '@zaure/domain/dashboard';
import type { ReactElement } from 'react';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { BookingRequestCard } from '../ownerBookings/BookingRequestCard';

interface BookingRequestsSectionProps {
  requests: BookingGroup;
  onSeeAll(): void;
}

export function BookingRequestsSection({
  requests,
  onSeeAll,
}: BookingRequestsSectionProps): ReactElement | null {
  const { count, bookings } = requests;
  if (count === 0) return null;

  return (
    <Section
      title="Needs your answer"
      action={
        count > bookings.length && <TextButton label={`See all ${count}`} onPress={onSeeAll} />
      }>
      {bookings.map((booking) => (
        <BookingRequestCard key={booking.id} booking={booking} />
      ))}
    </Section>
  );
}
