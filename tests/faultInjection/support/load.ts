import { addToDate } from '@zaure/domain/calendarDates';
import { waitWithTimeout } from '@zaure/server/lib/timeout';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { signUpTenant } from '../../support/accounts';
import { getSuccessBody, setServerUrl } from '../../support/apiClient';
import { requestBooking, requestCancellation } from '../../support/bookings';
import { createVerifiedListing } from '../../support/listings';
import { createConversation, emitMessage } from '../../support/messages';
import { setPaymentOutcome, startPayment } from '../../support/payments';
import { connectSocket } from '../../support/sockets';

const CHECKOUT_CLIENT_COUNT = 4;
const CHAT_CLIENT_COUNT = 3;
// Keeps each chat client under the limit of 120 messages a minute.
const STEP_INTERVAL_MS = 500;
const SOCKET_TIMEOUT_MS = 10_000;

/** Every client requests the same sequence of stays, so they compete for each night. */
function createCheckoutStep(listing, paidBookingIds: string[]) {
  let idleTenant;
  let stayIndex = 0;

  return async () => {
    // A step that throws can leave a hold, and a tenant may have only three.
    const tenant = idleTenant ?? (await signUpTenant());
    idleTenant = undefined;
    const startDate = addToDate('2027-03-01', stayIndex++, 'day');
    const request = requestBooking(tenant, listing, { startDate, periodCount: 2 });

    if ((await request).status !== 409) {
      const booking = { ...(await getSuccessBody(request)), tenant };
      await setPaymentOutcome(await startPayment(booking), 'succeeded');
      paidBookingIds.push(booking.id);
      if (paidBookingIds.length % 3 === 0) await requestCancellation(tenant, booking);
    }
    idleTenant = tenant;
  };
}

/** Resends an unacknowledged message under the same clientId, as the app's outbox does. */
function createChatStep(conversation, acknowledgedBodies: string[]) {
  let socket;
  let clientId = randomUUID();

  return async () => {
    if (!socket?.connected) {
      socket = await waitWithTimeout(connectSocket(conversation.tenant), SOCKET_TIMEOUT_MS);
    }
    const emitter = socket.timeout(SOCKET_TIMEOUT_MS);
    const { message } = await emitMessage(emitter, conversation, { clientId, body: clientId });
    if (!message) return;
    acknowledgedBodies.push(message.body);
    clientId = randomUUID();
  };
}

/** Runs checkouts, payments, cancellations and chat against the current items of `servers`. */
export async function startLoad(servers: { url: string }[]) {
  const paidBookingIds: string[] = [];
  const acknowledgedBodies: string[] = [];
  let stepCount = 0;
  let isRunning = true;

  async function repeatStep(runStep) {
    while (isRunning) {
      setServerUrl(servers[stepCount++ % servers.length].url);
      // A step may fail during a fault. The tests assert progress and the final state.
      await Promise.allSettled([runStep(), setTimeout(STEP_INTERVAL_MS)]);
    }
  }

  setServerUrl(servers[0].url);
  const listing = await createVerifiedListing({
    type: 'hotel',
    roomCount: 3,
    cancellationPolicy: 'flexible',
  });
  const conversations = await Promise.all(
    Array.from({ length: CHAT_CLIENT_COUNT }, () => createConversation(listing))
  );
  const clients = [
    ...Array.from({ length: CHECKOUT_CLIENT_COUNT }, () =>
      createCheckoutStep(listing, paidBookingIds)
    ),
    ...conversations.map((conversation) => createChatStep(conversation, acknowledgedBodies)),
  ].map(repeatStep);

  return {
    conversations,
    paidBookingIds,
    acknowledgedBodies,
    async stop() {
      isRunning = false;
      await Promise.all(clients);
    },
  };
}
