import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';
import { selectErrorFields } from './logger';

function removeQueryString(url: string): string {
  return url.replace(/\?.*/, '');
}

/** Logs one line per request. Headers, query strings and bodies can hold secrets and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      req: ({ id, method, url }: SerializedRequest) => ({
        id,
        method,
        path: removeQueryString(url),
      }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      err: selectErrorFields,
    },
  });
}
