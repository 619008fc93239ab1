import type { FailedTransfer, TransferKind } from '@zaure/domain/admin';
import type { Page, PageQuery } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, timeCursorSchema } from '../../lib/pagination';
import { recordAuditEntry } from '../audit/audit.service';
import { lockBooking } from '../bookings/bookings.repository';
import { findRefund } from '../payments/refunds.repository';
import { retryRefund } from '../payments/refunds.service';
import { lockPayout } from '../payouts/payouts.repository';
import { retryPayout } from '../payouts/transfers.service';
import { toFailedTransfer } from './admin.mapper';
import { listFailedPayoutRows, listFailedRefundRows } from './transfers.repository';

export async function listFailedTransfers(
  context: ServerContext,
  kind: TransferKind,
  { cursor, limit }: PageQuery
): Promise<Page<FailedTransfer>> {
  const listRows = kind === 'refund' ? listFailedRefundRows : listFailedPayoutRows;
  return createPage(
    await listRows(context.database, decodeCursor(timeCursorSchema, cursor), limit + 1),
    limit,
    (row) => toFailedTransfer(context, row),
    ({ dueAt, id }) => ({ time: dueAt, id })
  );
}

export function retryFailedRefund(
  context: ServerContext,
  adminId: string,
  refundId: string
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const refund = await findRefund(transaction, refundId);
    if (!refund) throw createNotFoundError('refund');
    const booking = await lockBooking(transaction, refund.bookingId);

    await retryRefund(transaction, refundId);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'refund_retried',
      userId: booking.tenantId,
      recordId: refundId,
      details: { amountKobo: refund.amountKobo },
    });
  });
}

export function retryFailedPayout(
  context: ServerContext,
  adminId: string,
  payoutId: string
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const payout = await lockPayout(transaction, payoutId);
    if (!payout) throw createNotFoundError('payout');

    await retryPayout(transaction, payoutId);
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'payout_retried',
      userId: payout.ownerId,
      recordId: payoutId,
      details: { amountKobo: payout.amountKobo },
    });
  });
}
