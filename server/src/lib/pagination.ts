import type { Page } from '@zaure/domain/pagination';
import { createIntegerSchema, createUuidSchema } from '@zaure/domain/validation';
import { date, object, type AnyObjectSchema, type InferType } from 'yup';
import { createFieldError } from './httpError';

/** The keyset of a list ordered by a timestamp and then by id. */
export const timeCursorSchema = object({
  time: date().min('2000-01-01').max('3000-01-01').required(),
  id: createUuidSchema('id').required(),
});
export type TimeKeyset = InferType<typeof timeCursorSchema>;

/** The keyset of a list ordered by an identity column. */
export const sequenceCursorSchema = object({
  sequenceNumber: createIntegerSchema('sequenceNumber', 0, Number.MAX_SAFE_INTEGER).required(),
});

/** The keyset of a list ordered by a timestamp and then by an identity column. */
export const timeSequenceCursorSchema = timeCursorSchema
  .pick(['time'])
  .concat(sequenceCursorSchema);
export type TimeSequenceKeyset = InferType<typeof timeSequenceCursorSchema>;

/** A cursor is client input, so its keyset is validated before it reaches a query. */
export function decodeCursor<Schema extends AnyObjectSchema>(
  schema: Schema,
  cursor: string | undefined
): InferType<Schema> | undefined {
  if (!cursor) return undefined;
  try {
    return schema.validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'That page is no longer available. Refresh the list.');
  }
}

/** `rows` is the result of a query for `limit + 1` rows; the extra row shows that a page follows. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  toKeyset: (row: Row) => object
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(toKeyset(lastRow))).toString('base64url')
      : null,
  };
}
