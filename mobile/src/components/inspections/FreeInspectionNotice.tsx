import type { InspectionRole } from '@zaure/domain/inspections';
import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';

const MESSAGES: Record<InspectionRole, string> = {
  tenant: 'An inspection never costs anything. If anyone asks for a fee, do not pay.',
  owner: 'An inspection never costs anything. Do not ask the tenant for a fee.',
};

export function FreeInspectionNotice({ viewerRole }: { viewerRole: InspectionRole }): ReactElement {
  return <Notice tone="success" icon="shield-checkmark-outline" message={MESSAGES[viewerRole]} />;
}
