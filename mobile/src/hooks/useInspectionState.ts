import type { PublicUser } from '@zaure/domain/accounts';
import {
  getOtherRole,
  type Inspection,
  type InspectionRole,
  type InspectionStatus,
} from '@zaure/domain/inspections';
import {
  findNextStatus,
  getCurrentStatus,
  isInspectionOpen,
  type InspectionAction,
} from '@zaure/domain/inspectionTransitions';
import { useCurrentTime } from './useCurrentTime';
import { useViewerRole } from './useViewerRole';

export const INSPECTION_UPDATE_INTERVAL_MS = 30_000;

/** An inspection as the signed-in user sees it at the current time. */
export interface InspectionState {
  role: InspectionRole;
  otherParty: PublicUser;
  status: InspectionStatus;
  isOpen: boolean;
  canApply(action: InspectionAction): boolean;
}

export function useInspectionState(inspection: Inspection): InspectionState {
  const now = useCurrentTime(INSPECTION_UPDATE_INTERVAL_MS);
  const role = useViewerRole(inspection);
  const status = getCurrentStatus(inspection, now);

  return {
    role,
    otherParty: inspection[getOtherRole(role)],
    status,
    isOpen: isInspectionOpen(inspection, now),
    canApply: (action) => findNextStatus(status, role, action) !== undefined,
  };
}
