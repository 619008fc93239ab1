import type { CalendarDate } from '@zaure/domain/calendarDates';
import { getRefundDeadline } from '@zaure/domain/cancellation';
import type { CancellationPolicy } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDateTime } from '../../lib/timeFormat';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';

const POLICY_LABELS = {
  flexible: { title: 'Flexible cancellation', refundText: 'Full refund', noticeText: '24 hours' },
  moderate: { title: 'Moderate cancellation', refundText: '50% refund', noticeText: '5 days' },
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
  const { title, refundText, noticeText } = POLICY_LABELS[policy];
  const deadline = startDate ? getRefundDeadline(policy, startDate) : undefined;

  if (deadline && now > deadline) {
    return (
      <ListRow
        title="No refund if you cancel"
        subtitle={`Your stay starts in less than ${noticeText}.`}
        leading={<IconCircle icon="alert-circle-outline" tone="warning" />}
      />
    );
  }
  const deadlineText = deadline ? formatDateTime(deadline) : `${noticeText} before your stay`;
  return (
    <ListRow
      title={title}
      subtitle={`${refundText} until ${deadlineText}.`}
      leading={<IconCircle icon="refresh" tone="success" />}
    />
  );
}
