import {
  getOtherRole,
  type Inspection,
  type InspectionRole,
  type InspectionStatus,
} from '@zaure/domain/inspections';
import { formatInspectionTime, type InspectionSlot } from '@zaure/domain/inspectionSlots';
import {
  calculateClosingTime,
  findNextStatus,
  getCurrentStatus,
  OPEN_INSPECTION_STATUSES,
  type InspectionAction,
} from '@zaure/domain/inspectionTransitions';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { HttpError } from '../../lib/httpError';
import { lockConversation } from '../messages/conversations.repository';
import type { MessageRow } from '../messages/messages.repository';
import { openConversationWithMessage, publishMessage } from '../messages/sending.service';
import { assertCanContact } from '../moderation/blocks.service';
import {
  formatEventMessage,
  notifyOtherParty,
  publishInspectionChange,
} from './inspectionNotifications';
import {
  getInspectionConversationId,
  lockInspection,
  updateInspection,
  type InspectionRow,
} from './inspections.repository';
import { getSubmittedListing, validateProposal } from './proposals.service';
import { getInspection } from './viewing.service';

interface InspectionCommand {
  action: InspectionAction;
  /** The time that the user saw, for accept and decline. */
  expectedStartsAt?: string;
  /** The new time, for reschedule. */
  startsAt?: Date;
}

const REFUSAL_MESSAGES: Record<InspectionStatus, string> = {
  awaiting_owner: 'This inspection is waiting for the owner’s answer.',
  awaiting_tenant: 'This inspection is waiting for the tenant’s answer.',
  accepted: 'This inspection is already confirmed.',
  declined: 'This inspection was declined.',
  cancelled: 'This inspection was cancelled.',
  expired: 'The time of this inspection has passed.',
  completed: 'The time of this inspection has passed.',
};

/** Throws a 409 unless `actor` can apply `command` at `now`. */
function getNextStatus(
  inspection: InspectionRow,
  actor: InspectionRole,
  command: InspectionCommand,
  now: Date
): InspectionStatus {
  const startsAtMs = inspection.startsAt.getTime();
  if (command.expectedStartsAt && Date.parse(command.expectedStartsAt) !== startsAtMs) {
    const message = `The time has changed to ${formatInspectionTime(inspection.startsAt)}. Check it and answer again.`;
    throw new HttpError(409, 'inspection_time_changed', message);
  }

  const status = getCurrentStatus(inspection, now);
  const nextStatus = findNextStatus(status, actor, command.action);
  if (!nextStatus) throw new HttpError(409, 'invalid_transition', REFUSAL_MESSAGES[status]);
  if (command.startsAt?.getTime() === startsAtMs) {
    throw new HttpError(
      409,
      'inspection_time_unchanged',
      'That is already the time of this inspection.'
    );
  }
  return nextStatus;
}

/** The caller holds the row locks of previousInspection and its conversation. */
async function applyCommand(
  context: ServerContext,
  transaction: Transaction,
  previousInspection: InspectionRow,
  userId: string,
  command: InspectionCommand
): Promise<{ inspection: InspectionRow; message: MessageRow }> {
  const { tenantId, ownerId, listingId } = previousInspection;
  const { action, startsAt = previousInspection.startsAt } = command;
  const actor = userId === tenantId ? 'tenant' : 'owner';
  const status = getNextStatus(previousInspection, actor, command, context.clock.getCurrentTime());
  const isOpen = OPEN_INSPECTION_STATUSES.includes(status);

  if (isOpen)
    await assertCanContact(transaction, userId, previousInspection[`${getOtherRole(actor)}Id`]);
  const listing = await getSubmittedListing(transaction, listingId);
  if (isOpen && listing.status !== 'verified') {
    throw new HttpError(
      409,
      'listing_unavailable',
      'This place is not listed now, so an inspection cannot be arranged.'
    );
  }

  const message = await openConversationWithMessage(
    context,
    transaction,
    { tenantId, ownerId, listingId },
    { senderId: userId, body: formatEventMessage(action, startsAt) }
  );
  const inspection = await updateInspection(transaction, previousInspection.id, {
    status,
    startsAt,
    closesAt: calculateClosingTime({ status, startsAt }),
    closedBy: isOpen ? null : actor,
    remindedAt: null,
    messageId: message.id,
  });
  await notifyOtherParty(context, transaction, inspection, {
    actor,
    event: action,
    listingTitle: listing.title,
  });
  return { inspection, message };
}

export async function transitionInspection(
  context: ServerContext,
  userId: string,
  inspectionId: string,
  command: InspectionCommand
): Promise<Inspection> {
  const conversationId = await getInspectionConversationId(context.database, userId, inspectionId);

  const { inspection, message } = await context.database
    .transaction()
    .execute(async (transaction) => {
      await lockConversation(transaction, userId, conversationId);
      const previousInspection = await lockInspection(transaction, inspectionId);
      return applyCommand(context, transaction, previousInspection, userId, command);
    });

  publishMessage(context, message);
  publishInspectionChange(context, inspection);
  return getInspection(context, userId, inspectionId);
}

export async function rescheduleInspection(
  context: ServerContext,
  userId: string,
  inspectionId: string,
  slot: InspectionSlot
): Promise<Inspection> {
  const startsAt = await validateProposal(context, userId, slot);
  return transitionInspection(context, userId, inspectionId, { action: 'reschedule', startsAt });
}
