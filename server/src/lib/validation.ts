import { isUuid } from '@zaure/domain/validation';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { createNotFoundError, HttpError } from './httpError';

const MAX_INPUT_DEPTH = 4;
// yup builds an error for every invalid item, even when the list exceeds its own maximum.
const MAX_ITEM_COUNT = 1_000;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function createUnreadableInputError(): HttpError {
  return new HttpError(400, 'invalid_input', 'We could not read that request.');
}

/** Rejects input that makes yup or PostgreSQL throw instead of reporting an invalid value. */
function assertPlainData(value: unknown, depth: number): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new HttpError(
      400,
      'invalid_input',
      'That text has a character we cannot save. Type it again.'
    );
  }
  if (typeof value !== 'object' || value === null) return;
  if (Buffer.isBuffer(value)) throw createUnreadableInputError();
  if (Array.isArray(value) && value.length > MAX_ITEM_COUNT) {
    const message = `That is too much to send. The limit is ${MAX_ITEM_COUNT} items.`;
    throw new HttpError(400, 'invalid_input', message);
  }
  for (const [key, child] of Object.entries(value)) {
    if (depth >= MAX_INPUT_DEPTH || key in Object.prototype) throw createUnreadableInputError();
    assertPlainData(child, depth + 1);
  }
}

/** Casts a request body, query or socket payload to the schema and drops unknown keys. */
export async function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown
): Promise<InferType<Schema>> {
  assertPlainData(input, 0);
  try {
    return await schema.validate(input ?? {}, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const fieldErrors: Record<string, string> = {};
    for (const { path, message } of error.inner) {
      if (path) fieldErrors[path] ??= message;
    }
    throw new HttpError(400, 'invalid_input', error.errors[0] ?? error.message, fieldErrors);
  }
}

/** Returns a path parameter that is a UUID. Any other text names no record, so it is a 404. */
export function validateId(id: string, recordName: string): string {
  if (!isUuid(id)) throw createNotFoundError(recordName);
  return id;
}
