import type { Inspection } from '@zaure/domain/inspections';
import { ADDRESS_VISIBLE_STATUSES, getCurrentStatus } from '@zaure/domain/inspectionTransitions';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import type { InspectionDetailRow } from './details.repository';

export function toInspection(context: ServerContext, row: InspectionDetailRow): Inspection {
  const { address, latitude, longitude } = row;
  const isAddressVisible = ADDRESS_VISIBLE_STATUSES.includes(row.status);

  return {
    id: row.id,
    status: getCurrentStatus(row, context.clock.getCurrentTime()),
    startsAt: row.startsAt.toISOString(),
    closedBy: row.closedBy,
    tenant: toPublicUser(context, row.tenant),
    owner: toPublicUser(context, row.owner),
    listing: toListingSummary(context, row.listing),
    address: isAddressVisible ? address : null,
    exactCoordinates: isAddressVisible ? { latitude, longitude } : null,
    conversationId: row.conversationId,
    messageId: row.messageId,
  };
}
