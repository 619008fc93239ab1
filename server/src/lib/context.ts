import type { Logger } from 'pino';
import type { ServerConfig } from '../config';
import type { CalendarFetcher } from './calendarFetcher';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Mailer } from './mailer';
import type { PaymentProvider } from './paymentProvider';
import type { PayoutProvider } from './payoutProvider';
import type { PhotoStorage } from './photoStorage';
import type { PushSender } from './pushSender';
import type { RateLimiter } from './rateLimiter';
import type { Realtime } from './realtime';

/** The implementations that an entry point chooses. */
export interface ServerAdapters {
  clock: Clock;
  mailer: Mailer;
  calendarFetcher: CalendarFetcher;
  paymentProvider?: PaymentProvider;
  payoutProvider?: PayoutProvider;
  pushSender?: PushSender;
}

/** The first argument of every service function. */
export interface ServerContext extends ServerAdapters {
  config: ServerConfig;
  publicUrl: string;
  logger: Logger;
  database: Database;
  realtime: Realtime;
  rateLimiter: RateLimiter;
  photoStorage: PhotoStorage;
}
