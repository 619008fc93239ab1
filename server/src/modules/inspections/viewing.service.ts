import type {
  Inspection,
  InspectionKey,
  InspectionsQuery,
  LatestInspection,
} from '@zaure/domain/inspections';
import type { Page } from '@zaure/domain/pagination';
import type { ServerContext } from '../../lib/context';
import { createNotFoundError } from '../../lib/httpError';
import { createPage, decodeCursor, timeSequenceCursorSchema } from '../../lib/pagination';
import { findInspectionDetail, listInspectionDetails } from './details.repository';
import { toInspection } from './inspections.mapper';

export async function getInspection(
  context: ServerContext,
  userId: string,
  inspectionId: string
): Promise<Inspection> {
  const row = await findInspectionDetail(context.database, userId, { id: inspectionId });
  if (!row) throw createNotFoundError('inspection');
  return toInspection(context, row);
}

export async function getLatestInspection(
  context: ServerContext,
  userId: string,
  key: InspectionKey
): Promise<LatestInspection> {
  const row = await findInspectionDetail(context.database, userId, key);
  return { inspection: row ? toInspection(context, row) : null };
}

export async function listInspections(
  context: ServerContext,
  userId: string,
  { role, segment, cursor, limit }: InspectionsQuery
): Promise<Page<Inspection>> {
  const rows = await listInspectionDetails(context.database, userId, {
    role,
    segment,
    now: context.clock.getCurrentTime(),
    rowCount: limit + 1,
    keyset: decodeCursor(timeSequenceCursorSchema, cursor),
  });
  return createPage(
    rows,
    limit,
    (row) => toInspection(context, row),
    ({ startsAt, sequenceNumber }) => ({ time: startsAt, sequenceNumber })
  );
}
