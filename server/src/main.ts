import { readProductionConfig } from './config';
import { createPublicCalendarFetcher } from './lib/calendarFetcher';
import { systemClock } from './lib/clock';
import { createSmtpMailer } from './lib/mailer';
import { closeOnSignals, startServer } from './server';

const config = readProductionConfig();

// Pass paymentProvider, payoutProvider and pushSender here once their vendors are chosen.
const server = await startServer(config, {
  clock: systemClock,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  calendarFetcher: createPublicCalendarFetcher(),
});
closeOnSignals(server);
