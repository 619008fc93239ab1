// The entry point of a server process. The parent sets its faults over the IPC channel.
import { startDevServer } from '@zaure/dev/server/devServer';
import { createSmtpMailer } from '@zaure/server/lib/mailer';
import { registerProcessHandlers } from '@zaure/server/processHandlers';
import { TEST_START_TIME } from '../../support/control';

export type Fault = 'payment_timeout' | 'refund_timeout' | 'push_timeout' | 'push_failure';

const smtpUrl = process.env.SMTP_URL;
const server = await startDevServer(JSON.parse(process.env.SERVER_CONFIG));
if (smtpUrl) server.context.mailer = createSmtpMailer(smtpUrl, 'hello@zaure.example');
const { clock, paymentProvider, pushSender } = server.fakes;
let activeFaults: Fault[] = [];
let droppedResponseCount = 0;

/** While `fault` is active, a call takes effect and never returns. */
function dropResponses(adapter, methodName: string, fault: Fault) {
  const callMethod = adapter[methodName];
  adapter[methodName] = async (...methodArguments) => {
    const result = await callMethod(...methodArguments);
    if (!activeFaults.includes(fault)) return result;
    droppedResponseCount += 1;
    return new Promise(() => {});
  };
}

dropResponses(paymentProvider, 'createPayment', 'payment_timeout');
dropResponses(paymentProvider, 'getStatus', 'payment_timeout');
dropResponses(paymentProvider, 'refund', 'refund_timeout');
dropResponses(pushSender, 'send', 'push_timeout');
clock.setTime(new Date(TEST_START_TIME));
registerProcessHandlers(server);

process.on('message', ({ faults = activeFaults }) => {
  activeFaults = faults;
  pushSender.isFailing = faults.includes('push_failure');
  process.send({ droppedResponseCount, peakResidentBytes: process.resourceUsage().maxRSS * 1024 });
});
process.on('disconnect', () => process.exit(1));
process.send({ url: server.url });
