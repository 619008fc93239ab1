import {
  FEED_TIMEOUT_SECONDS,
  MAX_FEED_MEGABYTES,
  type FeedFailure,
} from '@zaure/domain/calendarSync';
import { create as createAxios, isAxiosError, isCancel } from 'axios';
import type { Agent } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';

/** Downloads a URL that a user supplied. It never throws, since an error would carry the URL into logs. */
export interface CalendarFetcher {
  fetchText(url: string): Promise<{ text: string } | { failure: FeedFailure }>;
}

const MAX_REDIRECT_COUNT = 5;
const REJECTED_LINK_STATUSES = [400, 401, 403, 404, 410];

/** Connects only to public IP addresses, which the agent checks after each DNS lookup. */
export function createPublicCalendarFetcher(): CalendarFetcher {
  return createCalendarFetcher(new RequestFilteringHttpsAgent());
}

/** Every connection, including that of a redirect, is opened by httpsAgent. */
export function createCalendarFetcher(httpsAgent: Agent): CalendarFetcher {
  const client = createAxios({
    httpsAgent,
    // With HTTPS_PROXY in effect, httpsAgent would not see the address of the target.
    proxy: false,
    maxRedirects: MAX_REDIRECT_COUNT,
    beforeRedirect: (options) => assertHttpsProtocol(options.protocol),
    // axios counts the bytes after decompression.
    maxContentLength: MAX_FEED_MEGABYTES * 1024 * 1024,
    responseType: 'text',
    headers: { Accept: 'text/calendar, */*', 'User-Agent': 'Zaure calendar sync' },
  });

  return {
    async fetchText(url) {
      try {
        assertHttpsProtocol(new URL(url).protocol);
        // axios's timeout option does not end a response that keeps sending bytes.
        const signal = AbortSignal.timeout(FEED_TIMEOUT_SECONDS * 1000);
        const response = await client.get<string>(url, { signal });
        return { text: response.data };
      } catch (error) {
        return { failure: classifyError(error) };
      }
    },
  };
}

/** A request with any other protocol would bypass httpsAgent. */
function assertHttpsProtocol(protocol: string): void {
  if (protocol !== 'https:') throw new Error(`protocol must be https:, got ${protocol}`);
}

function classifyError(error: unknown): FeedFailure {
  if (isCancel(error)) return 'timeout';
  if (!isAxiosError(error)) return 'unreachable';
  // axios has no error code that is specific to this limit.
  if (error.message.includes('maxContentLength')) return 'too_large';
  return REJECTED_LINK_STATUSES.includes(error.status ?? 0) ? 'link_rejected' : 'unreachable';
}
