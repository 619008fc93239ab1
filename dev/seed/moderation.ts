import type { ReportInput } from '@zaure/domain/moderation';
import { startConversation } from '@zaure/server/modules/messages/conversations.service';
import { sendChatMessage } from '@zaure/server/modules/messages/sending.service';
import { blockUser } from '@zaure/server/modules/moderation/blocks.service';
import { createReport } from '@zaure/server/modules/moderation/reports.service';
import { requestDeletion } from '@zaure/server/modules/privacy/deletionRequests.service';
import { randomUUID } from 'node:crypto';
import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';
import { setClockToPast } from './clock';
import { getSeedListing } from './listings';

async function seedReport(
  server: DevServer,
  reporterId: string,
  ageHours: number,
  input: ReportInput
): Promise<void> {
  setClockToPast(server, ageHours, 'hour');
  await createReport(server.context, reporterId, input);
}

async function seedReports(server: DevServer, userIds: SeedUserIds): Promise<void> {
  const { context } = server;
  const listing = await getSeedListing(server, 'Garden rooms at Agodi Guest House');
  const lowestReview = await context.database
    .selectFrom('reviews')
    .select(['id', 'ownerId'])
    .orderBy('starCount')
    .orderBy('sequenceNumber')
    .executeTakeFirstOrThrow();

  setClockToPast(server, 30, 'hour');
  const conversation = await startConversation(context, userIds.segun, { listingId: listing.id });
  const message = await sendChatMessage(context, userIds.segun, {
    conversationId: conversation.id,
    clientId: randomUUID(),
    body: 'I have sent ₦150,000 to your account by mistake. Send me the code on your phone so my bank can reverse it.',
  });

  await seedReport(server, listing.ownerId, 28, {
    targetType: 'message',
    targetId: message.id,
    reason: 'scam',
    note: 'I got no money from this man.',
  });
  await seedReport(server, userIds.emeka, 6, {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'extra_fees',
    note: 'The caretaker asked for ₦10,000 as a caution fee.',
  });
  await seedReport(server, lowestReview.ownerId, 2, {
    targetType: 'review',
    targetId: lowestReview.id,
    reason: 'inaccurate',
    note: '',
  });
}

/** Fills the Moderation tab, Amaka's blocked people and the deletion queue. */
export async function seedModeration(server: DevServer, userIds: SeedUserIds): Promise<void> {
  const { context } = server;
  await seedReports(server, userIds);
  await blockUser(context, userIds.amaka, userIds.segun);

  setClockToPast(server, 23, 'day');
  await requestDeletion(context, userIds.ibrahim);
}
