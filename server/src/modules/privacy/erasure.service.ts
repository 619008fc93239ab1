import { addToInstant } from '@zaure/domain/calendarDates';
import { ERASURE_DELAY_DAYS, getErasureTime } from '@zaure/domain/privacy';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError } from '../../lib/httpError';
import { processRecords } from '../../lib/processRecords';
import { revokeAllSessions } from '../accounts/sessions.service';
import { getUser, lockUser, updateUser, type UserRow } from '../accounts/users.repository';
import { recordAuditEntry } from '../audit/audit.service';
import { cancelOpenInspections } from '../inspections/closing.service';
import { deletePhotoFiles } from '../photos/photoFiles';
import { deleteUnusedStreets, eraseListingAddresses } from './addresses.repository';
import {
  insertPendingErasure,
  listDueDeletionRequests,
  listPendingErasures,
  lockDeletionRequest,
} from './deletionRequests.repository';
import { cancelUpcomingBookings, completeErasureIfReady } from './obligations.service';
import { eraseUserRows, listOwnerPhotos } from './personalData.repository';

/** Starts the erasures that are due, and resumes those that failed or wait for a payout or a stay. */
export async function eraseDueUsers(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const latestRequestTime = addToInstant(clock.getCurrentTime(), -ERASURE_DELAY_DAYS, 'day');
  const dueUsers = await listDueDeletionRequests(database, latestRequestTime);
  await processRecords(context, dueUsers, startDueErasure);
  await processRecords(context, await listPendingErasures(database), resumeErasure);
}

function startDueErasure({ database, clock }: ServerContext, userId: string): Promise<void> {
  const now = clock.getCurrentTime();
  return database.transaction().execute(async (transaction) => {
    // The request can have been withdrawn, or withdrawn and made again, since it was listed.
    const user = await lockDeletionRequest(transaction, userId);
    if (user && getErasureTime(user.deletionRequestedAt) <= now) {
      await startErasure(transaction, user, now);
    }
  });
}

/** Throws a 404 unless userId has requested deletion and is not yet erased. */
export async function eraseUserNow(
  context: ServerContext,
  adminId: string,
  userId: string
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const user = await lockDeletionRequest(transaction, userId);
    if (!user) throw createNotFoundError('deletion request');
    await startErasure(transaction, user, context.clock.getCurrentTime());
    await recordAuditEntry(context, transaction, { adminId, action: 'account_erased', userId });
  });
  await resumeErasure(context, userId);
}

/** After the commit the request cannot be withdrawn, and the suspension prevents new writes. */
async function startErasure(transaction: Transaction, user: UserRow, now: Date): Promise<void> {
  await insertPendingErasure(transaction, user);
  await updateUser(transaction, user.id, { suspendedAt: now });
}

/** Every step is idempotent, so the next run completes an erasure that stopped at any point. */
async function resumeErasure(context: ServerContext, userId: string): Promise<void> {
  const { database, photoStorage } = context;
  const { erasedAt, avatarKey } = await getUser(database, userId);
  if (!erasedAt) {
    await revokeAllSessions(context, userId);
    await cancelUpcomingBookings(context, userId);
    await cancelOpenInspections(context, userId);
    // Files are deleted before their rows, because a retry finds the files through those rows.
    await deletePhotoFiles(photoStorage, await listOwnerPhotos(database, userId));
    if (avatarKey) await photoStorage.deleteFile(avatarKey);
    await deleteUnusedStreets(database, userId);
    await erasePersonalData(context, userId);
  }
  await eraseListingAddresses(database, userId);
  await completeErasureIfReady(context, userId);
}

function erasePersonalData({ database, clock }: ServerContext, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user.erasedAt) await eraseUserRows(transaction, user, clock.getCurrentTime());
  });
}
