import type { RentalRequest, RentalResponse } from '@zaure/domain/rentalRequests';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import { toListingSummary } from '../listings/listings.mapper';
import type { RequestDetailRow } from './details.repository';
import type { ResponseDetailRow } from './responses.repository';

export function toRentalResponse(context: ServerContext, row: ResponseDetailRow): RentalResponse {
  return {
    id: row.id,
    owner: toPublicUser(context, row.owner),
    listing: row.listing && toListingSummary(context, row.listing),
    message: row.message,
    conversationId: row.conversationId,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function toRentalRequest(context: ServerContext, row: RequestDetailRow): RentalRequest {
  return {
    id: row.id,
    status: row.isOpen ? 'open' : 'closed',
    tenant: toPublicUser(context, row.tenant),
    type: row.type,
    budgetKobo: row.budgetKobo,
    budgetUnit: row.budgetUnit,
    locationId: row.locationId,
    location: row.location,
    locationText: row.locationText,
    moveInDate: row.moveInDate,
    furnishing: row.furnishing,
    note: row.note,
    takedownReason: row.takedownReason,
    responseCount: row.responseCount,
    viewerResponse: row.viewerResponse && toRentalResponse(context, row.viewerResponse),
    createdAt: row.createdAt.toISOString(),
    closesAt: (row.closedAt ?? row.expiresAt).toISOString(),
  };
}
