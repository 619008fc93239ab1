import type { Page } from '@zaure/domain/pagination';
import type { Payout, PayoutListQuery } from '@zaure/domain/payouts';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, timeCursorSchema } from '../../lib/pagination';
import { findPayoutDetail, listPayoutDetails } from './payoutDetails.repository';
import { toPayout } from './payouts.mapper';
import { retryPayout } from './transfers.service';

export async function listPayouts(
  context: ServerContext,
  ownerId: string,
  { month, cursor, limit }: PayoutListQuery
): Promise<Page<Payout>> {
  const rows = await listPayoutDetails(context.database, ownerId, {
    month,
    before: decodeCursor(timeCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => toPayout(context, row),
    ({ dueAt, id }) => ({ time: dueAt, id })
  );
}

export async function getPayout(
  context: ServerContext,
  ownerId: string,
  payoutId: string
): Promise<Payout> {
  const row = await findPayoutDetail(context.database, ownerId, payoutId);
  if (!row) throw createNotFoundError('payout');
  return toPayout(context, row);
}

export async function retryOwnPayout(
  context: ServerContext,
  ownerId: string,
  payoutId: string
): Promise<Payout> {
  const { id } = await getPayout(context, ownerId, payoutId);
  await context.database.transaction().execute((transaction) => retryPayout(transaction, id));
  return getPayout(context, ownerId, id);
}
