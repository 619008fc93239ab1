import { readProductionConfig } from './config';
import { createPublicCalendarFetcher } from './lib/calendarFetcher';
import { systemClock } from './lib/clock';
import { createSmtpMailer } from './lib/mailer';
import { checkMigrations } from './migrations';
import { registerProcessHandlers } from './processHandlers';
import { startServer } from './server';

const config = readProductionConfig();
await checkMigrations(config.databaseUrl);

// Pass paymentProvider, payoutProvider and pushSender here once their vendors are chosen.
const server = await startServer(config, {
  clock: systemClock,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  calendarFetcher: createPublicCalendarFetcher(),
});
registerProcessHandlers(server);
