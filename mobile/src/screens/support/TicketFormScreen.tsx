import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import { ticketInputSchema, type TicketBooking } from '@zaure/domain/support';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getBookingQueryKey } from '../../api/bookings';
import { queryClient } from '../../api/queryClient';
import { useOpenTicketMutation } from '../../api/tickets';
import { NEXT_KEY_PROPS } from '../../components/accounts/credentialInputProps';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { BookingField } from '../../components/support/BookingField';
import { useTicketFormCompletion } from '../../hooks/useTicketFormCompletion';
import { createSubmitHandler } from '../../lib/forms';

/** A bookingId comes from that booking's screen, whose query is already in the cache. */
function findCachedBooking(bookingId: string | undefined): TicketBooking | undefined {
  return bookingId ? queryClient.getQueryData<Booking>(getBookingQueryKey(bookingId)) : undefined;
}

export function TicketFormScreen({
  route,
}: StaticScreenProps<{ bookingId?: string }>): ReactElement {
  const openMutation = useOpenTicketMutation();
  const showTicket = useTicketFormCompletion();
  const [booking, setBooking] = useState(() => findCachedBooking(route.params.bookingId));
  const form = useForm({
    resolver: yupResolver(ticketInputSchema),
    defaultValues: { subject: '', body: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    showTicket(await openMutation.mutateAsync({ ...input, bookingId: booking?.id ?? null }));
  });

  return (
    <FormScreenLayout
      title="Message support"
      control={form.control}
      submitLabel="Send message"
      offlineAction="message support"
      onSubmit={handleSubmit}>
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="subject"
        label="Subject"
        placeholder="What is it about?"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label="Your message"
        placeholder="Tell us what happened and what you need"
      />
      <BookingField selectedBooking={booking} onSelect={setBooking} />
      <Notice
        tone="neutral"
        icon="notifications-outline"
        message="We will notify you when we reply. Never send your password, PIN or card number."
      />
    </FormScreenLayout>
  );
}
