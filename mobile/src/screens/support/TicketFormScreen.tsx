import { yupResolver } from '@hookform/resolvers/yup';
import type { StaticScreenProps } from '@react-navigation/native';
import { ticketInputSchema } from '@zaure/domain/support';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useOpenTicketMutation } from '../../api/tickets';
import { NEXT_KEY_PROPS } from '../../components/accounts/credentialInputProps';
import { FormScreenLayout } from '../../components/common/FormScreenLayout';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { BookingField } from '../../components/support/BookingField';
import { useTicketFormCompletion } from '../../hooks/useTicketFormCompletion';
import { createSubmitHandler } from '../../lib/forms';

export function TicketFormScreen({
  route,
}: StaticScreenProps<{ bookingId?: string }>): ReactElement {
  const openMutation = useOpenTicketMutation();
  const showTicket = useTicketFormCompletion();
  const [bookingId, setBookingId] = useState(route.params.bookingId ?? null);
  const form = useForm({
    resolver: yupResolver(ticketInputSchema),
    defaultValues: { subject: '', body: '' },
  });

  const handleSubmit = createSubmitHandler(form, async (input) => {
    showTicket(await openMutation.mutateAsync({ ...input, bookingId }));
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
      <BookingField bookingId={bookingId} onSelect={setBookingId} />
      <Notice
        tone="neutral"
        icon="notifications-outline"
        message="We will notify you when we reply. Never send your password, PIN or card number."
      />
    </FormScreenLayout>
  );
}
