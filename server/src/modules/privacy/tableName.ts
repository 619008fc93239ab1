import type { DB } from '../../lib/database.generated';

/** The generated types omit the two tables that only libraries query. */
export type TableName = keyof DB | 'rateLimits' | 'socketIoAttachments';
