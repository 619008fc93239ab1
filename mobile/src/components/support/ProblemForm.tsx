import { yupResolver } from '@hookform/resolvers/yup';
import type { Booking } from '@zaure/domain/bookings';
import { calculatePayoutDueTime } from '@zaure/domain/payouts';
import {
  PROBLEM_KINDS,
  PROBLEM_SUBJECTS,
  problemInputSchema,
  type ProblemKind,
} from '@zaure/domain/support';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useReportProblemMutation } from '../../api/tickets';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTicketFormCompletion } from '../../hooks/useTicketFormCompletion';
import { createSubmitHandler } from '../../lib/forms';
import { formatDateTime } from '../../lib/timeFormat';
import { FieldLayout } from '../common/FieldLayout';
import { FormScreenLayout } from '../common/FormScreenLayout';
import { FormTextField } from '../common/FormTextField';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { OptionRow } from '../common/OptionRow';
import { ListingRow } from '../listings/ListingRow';

const PROBLEM_ICONS: Record<ProblemKind, IconName> = {
  no_access: 'key-outline',
  not_as_described: 'images-outline',
  extra_fees: 'cash-outline',
};

/** A payout can wait past its due time, so only the server's reply says whether it was frozen. */
function PayoutNotice({ booking }: { booking: Booking }): ReactElement | null {
  const now = useCurrentTime(60_000);
  if (!booking.confirmedAt) return null;
  const dueAt = calculatePayoutDueTime(booking.startDate, new Date(booking.confirmedAt));

  if (now < dueAt || booking.isPayoutFrozen) {
    return (
      <Notice
        icon="shield-checkmark-outline"
        message="The owner has not been paid yet. We will hold the money while we look into it."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={`The owner’s payout was due on ${formatDateTime(dueAt)}. If it has been sent, we cannot refund you in the app, but we will still look into it.`}
    />
  );
}

export function ProblemForm({ booking }: { booking: Booking }): ReactElement {
  const reportMutation = useReportProblemMutation(booking.id);
  const showTicket = useTicketFormCompletion();
  const form = useForm({ resolver: yupResolver(problemInputSchema), defaultValues: { body: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'kind' });

  const submitReport = createSubmitHandler(form, async (input) => {
    showTicket(await reportMutation.mutateAsync(input));
  });

  function handleSubmit(): void {
    // With the keyboard open, the options and their error can be scrolled out of view.
    Keyboard.dismiss();
    void submitReport();
  }

  return (
    <FormScreenLayout
      title="Report a problem"
      control={form.control}
      submitLabel="Send report"
      offlineAction="send your report"
      onSubmit={handleSubmit}>
      <ListingRow listing={booking.listing} />
      <PayoutNotice booking={booking} />
      <FieldLayout label="What went wrong?" error={fieldState.error?.message}>
        <View role="radiogroup" aria-label="What went wrong?" className="gap-2">
          {PROBLEM_KINDS.map((kind) => (
            <OptionRow
              key={kind}
              icon={PROBLEM_ICONS[kind]}
              title={PROBLEM_SUBJECTS[kind]}
              isSelected={kind === field.value}
              onSelect={() => field.onChange(kind)}
            />
          ))}
        </View>
      </FieldLayout>
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label="What happened?"
        placeholder="What did you find, and what has the owner said?"
      />
    </FormScreenLayout>
  );
}
