import { getOtherRole, type InspectionRole } from '@zaure/domain/inspections';
import { formatInspectionTime } from '@zaure/domain/inspectionSlots';
import type { InspectionAction } from '@zaure/domain/inspectionTransitions';
import { getFirstName } from '@zaure/domain/text';
import type { ServerContext } from '../../lib/context';
import type { Transaction } from '../../lib/database';
import { getUser } from '../accounts/users.repository';
import { notifyUser } from '../notifications/delivery.service';
import type { InspectionRow } from './inspections.repository';

type InspectionEvent = InspectionAction | 'request';

interface InspectionNotification {
  kind: 'inspection_updated' | 'inspection_reminder';
  title: string;
  body: string;
}

/** messagePrefix precedes the time in the chat, and titleSuffix follows the actor's name in a push. */
const EVENT_TEXTS: Record<InspectionEvent, { messagePrefix: string; titleSuffix: string }> = {
  request: { messagePrefix: 'Inspection requested for', titleSuffix: 'asked for an inspection' },
  accept: { messagePrefix: 'Inspection confirmed for', titleSuffix: 'confirmed the inspection' },
  decline: { messagePrefix: 'Inspection declined for', titleSuffix: 'declined the inspection' },
  reschedule: {
    messagePrefix: 'New inspection time offered:',
    titleSuffix: 'offered another inspection time',
  },
  cancel: { messagePrefix: 'Inspection cancelled for', titleSuffix: 'cancelled the inspection' },
};

export function formatEventMessage(event: InspectionEvent, startsAt: Date): string {
  return `${EVENT_TEXTS[event].messagePrefix} ${formatInspectionTime(startsAt)}`;
}

export function notifyParty(
  context: ServerContext,
  transaction: Transaction,
  inspection: InspectionRow,
  role: InspectionRole,
  { kind, ...text }: InspectionNotification
): Promise<void> {
  return notifyUser(context, transaction, inspection[`${role}Id`], kind, {
    ...text,
    path: `inspections/${inspection.id}`,
    mode: role,
    conversationId: inspection.conversationId,
  });
}

export async function notifyOtherParty(
  context: ServerContext,
  transaction: Transaction,
  inspection: InspectionRow,
  {
    actor,
    event,
    listingTitle,
  }: { actor: InspectionRole; event: InspectionEvent; listingTitle: string }
): Promise<void> {
  const { displayName } = await getUser(transaction, inspection[`${actor}Id`]);
  await notifyParty(context, transaction, inspection, getOtherRole(actor), {
    kind: 'inspection_updated',
    title: `${getFirstName(displayName)} ${EVENT_TEXTS[event].titleSuffix}`,
    body: `${listingTitle}, ${formatInspectionTime(inspection.startsAt)}.`,
  });
}

/** Call it after the transaction that changed `inspection` commits. */
export function publishInspectionChange(
  context: ServerContext,
  { tenantId, ownerId, listingId }: InspectionRow
): void {
  context.realtime.publishToUsers([tenantId, ownerId], 'inspection:changed', { listingId });
}
