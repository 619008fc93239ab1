import pLimit from 'p-limit';
import type { ServerContext } from './context';

// Several periodic tasks run at once, and they share the connection pool with requests.
const RECORD_CONCURRENCY = 2;

/** For periodic tasks. A record that throws is logged and does not stop the other records. */
export async function processRecords(
  context: ServerContext,
  records: { id: string }[],
  processRecord: (context: ServerContext, recordId: string) => Promise<void>
): Promise<void> {
  await pLimit(RECORD_CONCURRENCY).map(records, ({ id }) =>
    processRecord(context, id).catch((error: unknown) => {
      context.logger.error({ err: error }, `${processRecord.name} failed for recordId ${id}`);
    })
  );
}
