import {
  canIssueResetCode,
  type AdminAccount,
  type IssuedResetCode,
  type SuspensionReason,
} from '@zaure/domain/admin';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { createNotFoundError, HttpError } from '../../lib/httpError';
import { issueResetCode } from '../accounts/resetCodes.service';
import { deleteUserSessions } from '../accounts/sessions.repository';
import { revokeAllSessions } from '../accounts/sessions.service';
import { lockUser, updateUser, type UserRow } from '../accounts/users.repository';
import { recordAuditEntry } from '../audit/audit.service';
import { updateListingVisibility } from '../listings/visibility.service';
import { findAccount } from './accounts.repository';
import { getAdminAccount } from './lookup.service';

/** Ends the user's sessions, hides their listings and delays their payouts. Bookings continue. */
export async function suspendAccount(
  context: ServerContext,
  adminId: string,
  userId: string,
  suspensionReason: SuspensionReason
): Promise<AdminAccount> {
  if (userId === adminId) {
    throw new HttpError(403, 'own_account', 'You cannot suspend your own account.');
  }
  await runWithLockedAccount(context, userId, async (transaction, user) => {
    if (user.erasedAt) throw new HttpError(409, 'account_erased', 'This account has been deleted.');
    if (user.suspendedAt) return;
    await setSuspensionTime(transaction, userId, context.clock.getCurrentTime());
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'account_suspended',
      userId,
      details: { suspensionReason },
    });
  });
  await revokeAllSessions(context, userId);
  return getAdminAccount(context, userId);
}

/** On an erased account, its only effect is to release the payouts that the suspension holds. */
export async function restoreAccount(
  context: ServerContext,
  adminId: string,
  userId: string
): Promise<AdminAccount> {
  await runWithLockedAccount(context, userId, async (transaction, user) => {
    if (!user.suspendedAt) return;
    // A sign-in that overlapped the suspension can have left a session, which must stay invalid.
    await deleteUserSessions(transaction, userId);
    await setSuspensionTime(transaction, userId, null);
    await recordAuditEntry(context, transaction, { adminId, action: 'account_restored', userId });
  });
  return getAdminAccount(context, userId);
}

/** The admin delivers the code by calling the phone number of the account. */
export function issueSupportResetCode(
  context: ServerContext,
  adminId: string,
  userId: string
): Promise<IssuedResetCode> {
  return runWithLockedAccount(context, userId, async (transaction, user) => {
    if (!canIssueResetCode(user)) {
      const message = 'Support can issue a code only to a tenant or owner who has no email.';
      throw new HttpError(409, 'reset_code_unavailable', message);
    }
    if (user.suspendedAt) {
      throw new HttpError(409, 'account_suspended', 'Restore this account first.');
    }
    await recordAuditEntry(context, transaction, { adminId, action: 'reset_code_issued', userId });
    return { code: await issueResetCode(context, transaction, userId) };
  });
}

async function runWithLockedAccount<Result>(
  context: ServerContext,
  userId: string,
  callback: (transaction: Transaction, user: UserRow) => Promise<Result>
): Promise<Result> {
  if (!(await findAccount(context.database, 'id', userId))) throw createNotFoundError('account');

  return context.database
    .transaction()
    .execute(async (transaction) => callback(transaction, await lockUser(transaction, userId)));
}

async function setSuspensionTime(
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null
): Promise<void> {
  const user = await updateUser(transaction, userId, { suspendedAt });
  await updateListingVisibility(transaction, user);
}
