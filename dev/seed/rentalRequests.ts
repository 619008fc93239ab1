import { addToDate, getLagosDate } from '@zaure/domain/calendarDates';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import { getUser } from '@zaure/server/modules/accounts/users.repository';
import { getConversation } from '@zaure/server/modules/messages/conversations.service';
import { markConversationRead } from '@zaure/server/modules/messages/reading.service';
import {
  closeRentalRequest,
  createRentalRequest,
} from '@zaure/server/modules/rentalRequests/posting.service';
import { createRentalResponse } from '@zaure/server/modules/rentalRequests/responses.service';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { setClockToPast } from './clock';
import { getSeedListing } from './listings';
import {
  SAMPLE_RENTAL_REQUESTS,
  type SampleRentalRequest,
  type SampleResponse,
} from './sampleRentalRequests';

async function seedResponse(
  server: DevServer,
  ownerId: string,
  { id, tenant }: RentalRequest,
  { sentHoursAgo, listingTitle, message }: SampleResponse
): Promise<void> {
  const { context } = server;
  const owner = await getUser(context.database, ownerId);
  const listingId = listingTitle ? (await getSeedListing(server, listingTitle)).id : null;
  setClockToPast(server, sentHoursAgo, 'hour');
  const { conversationId } = await createRentalResponse(context, owner, id, { listingId, message });

  const { lastMessage } = await getConversation(context, tenant.id, conversationId);
  if (lastMessage) {
    await markConversationRead(context, tenant.id, conversationId, lastMessage.sequenceNumber);
  }
}

async function seedRentalRequest(
  server: DevServer,
  userIds: SeedUserIds,
  sample: SampleRentalRequest
): Promise<void> {
  const { tenant, postedHoursAgo, moveInAfterDays, closedHoursAgo, responses, ...input } = sample;
  const { context } = server;
  setClockToPast(server, postedHoursAgo, 'hour');
  const postedDate = getLagosDate(context.clock.getCurrentTime());
  const rentalRequest = await createRentalRequest(context, userIds[tenant], {
    ...input,
    moveInDate: moveInAfterDays ? addToDate(postedDate, moveInAfterDays, 'day') : null,
  });

  for (const response of responses ?? []) {
    await seedResponse(server, userIds[response.owner], rentalRequest, response);
  }
  if (closedHoursAgo) {
    setClockToPast(server, closedHoursAgo, 'hour');
    await closeRentalRequest(context, userIds[tenant], rentalRequest.id);
  }
}

export async function seedRentalRequests(server: DevServer, userIds: SeedUserIds): Promise<void> {
  for (const sample of SAMPLE_RENTAL_REQUESTS) await seedRentalRequest(server, userIds, sample);
}
