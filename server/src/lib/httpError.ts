import type { ErrorBody } from '@zaure/domain/errors';

/** An error whose message is written for users. Any other error reaches them as a plain 500. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

/** Also the response for another user's private record, so that its existence is not revealed. */
export function createNotFoundError(recordName: string): HttpError {
  return new HttpError(404, 'not_found', `We could not find that ${recordName}.`);
}

export function createFieldError(fieldName: string, message: string): HttpError {
  return new HttpError(400, 'invalid_input', message, { [fieldName]: message });
}
