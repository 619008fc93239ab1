import type { ErrorBody } from '@zaure/domain/errors';

/** A failed call to the server. Its message is written for users. */
export class RequestError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;

  constructor(body: ErrorBody, status?: number) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

/** For use beside a retry button, which the server's message for internal_error would repeat. */
export function getLoadErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'internal_error')
    ? 'The problem is on our side, not with your phone or your network.'
    : getErrorMessage(error);
}
