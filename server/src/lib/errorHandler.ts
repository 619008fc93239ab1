import type { NextFunction, Request, Response } from 'express';
import type { Logger } from 'pino';
import { HttpError } from './httpError';

export const MAX_BODY_KILOBYTES = 100;

/** Returns the error that the user sees, and logs any error that is not an HttpError. */
export function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  logger.error({ err: error }, 'Unhandled error');
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

/** Express and its middleware report a bad request through the error's status property. */
function convertParserError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError || !(error instanceof Error && 'status' in error)) {
    return undefined;
  }
  switch (error.status) {
    case 400:
      return new HttpError(400, 'invalid_input', 'We could not read that request.');
    case 412:
    case 416:
      return new HttpError(
        error.status,
        'invalid_input',
        'We could not send that part of the file.'
      );
    case 413:
      return new HttpError(
        413,
        'body_too_large',
        `That is too much to send. The limit is ${MAX_BODY_KILOBYTES} kB.`
      );
    case 415:
      return new HttpError(415, 'unsupported_encoding', 'Send the request as UTF-8 JSON.');
    default:
      return undefined;
  }
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction
): void {
  if (response.headersSent) return next(error);
  const httpError = convertParserError(error) ?? toHttpError(error, request.log);
  // express.static sets a photo's type and cache lifetime before it reports an error.
  response.type('json').set('Cache-Control', 'no-store');
  response.status(httpError.status).json(httpError.toBody());
}
