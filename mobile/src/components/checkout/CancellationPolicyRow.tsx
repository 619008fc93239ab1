import type { CalendarDate } from '@zaure/domain/calendarDates';
import { getRefundDeadline } from '@zaure/domain/cancellation';
import type { CancellationPolicy } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDateTime } from '../../lib/timeFormat';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';

const POLICY_TEXTS: Record<CancellationPolicy, { title: string; refund: string; notice: string }> =
  {
    flexible: { title: 'Flexible cancellation', refund: 'Full refund', notice: '24 hours' },
    moderate: { title: 'Moderate cancellation', refund: '50% refund', notice: '5 days' },
  };

interface CancellationPolicyRowProps {
  policy: CancellationPolicy;
  /** With a start date the row shows the exact deadline. */
  startDate?: CalendarDate;
}

export function CancellationPolicyRow({
  policy,
  startDate,
}: CancellationPolicyRowProps): ReactElement {
  const now = useCurrentTime(30_000);
  const { title, refund, notice } = POLICY_TEXTS[policy];
  const deadline = startDate ? getRefundDeadline(policy, startDate) : undefined;

  if (deadline && now > deadline) {
    return (
      <ListRow
        title="No refund if you cancel"
        subtitle={`Check-in is less than ${notice} away.`}
        leading={<IconCircle icon="alert-circle-outline" tone="warning" />}
      />
    );
  }
  const deadlineText = deadline ? formatDateTime(deadline) : `${notice} before check-in`;
  return (
    <ListRow
      title={title}
      subtitle={`${refund} until ${deadlineText}.`}
      leading={<IconCircle icon="refresh" tone="success" />}
    />
  );
}
