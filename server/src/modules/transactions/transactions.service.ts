import type { Page, PageQuery } from '@zaure/domain/pagination';
import { TRANSACTION_KINDS, type TransactionEntry } from '@zaure/domain/transactions';
import { createEnumSchema } from '@zaure/domain/validation';
import type { ServerContext } from '../../lib/context';
import { createPage, decodeCursor, timeCursorSchema } from '../../lib/pagination';
import { listTransactionEntries } from './transactions.repository';

const transactionCursorSchema = timeCursorSchema.shape({
  kind: createEnumSchema('kind', TRANSACTION_KINDS).required(),
});

export async function listTransactions(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<TransactionEntry>> {
  const rows = await listTransactionEntries(context.database, userId, {
    now: context.clock.getCurrentTime(),
    before: decodeCursor(transactionCursorSchema, cursor),
    rowCount: limit + 1,
  });
  return createPage(
    rows,
    limit,
    (row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }),
    ({ occurredAt, kind, id }) => ({ time: occurredAt, kind, id })
  );
}
