import { isInspectable } from '@zaure/domain/inspections';
import { isInspectionOpen } from '@zaure/domain/inspectionTransitions';
import type { Listing } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { useLatestInspectionQuery } from '../../api/inspections';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { getCurrentTime } from '../../lib/clock';
import { useCurrentUser } from '../../stores/sessionStore';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { InspectionCard } from './InspectionCard';
import { InspectionRequestSheet } from './InspectionRequestSheet';

/** The viewer's open inspection, or else the offer of one. Nothing for a nightly or own listing. */
export function ListingInspectionCard({ listing }: { listing: Listing }): ReactElement {
  const runSignedIn = useSignInGuard();
  const userId = useCurrentUser()?.id;
  const canInspect = isInspectable(listing) && userId !== listing.owner.id;
  const latestQuery = useLatestInspectionQuery({
    listingId: listing.id,
    tenantId: canInspect ? userId : undefined,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useRefetchOnFocus(latestQuery);

  const inspection = latestQuery.data?.inspection;
  const hasOpenInspection = inspection && isInspectionOpen(inspection, getCurrentTime());

  return (
    <>
      {hasOpenInspection && <InspectionCard variant="inline" inspection={inspection} />}
      {!hasOpenInspection && canInspect && listing.status === 'verified' && (
        <Card className="gap-3 p-4">
          <ListRow
            title="See it before you pay"
            subtitle="An inspection never costs anything."
            leading={<IconCircle icon="eye-outline" tone="success" />}
          />
          <PillButton
            isCompact
            variant="tint"
            label="Request a free inspection"
            onPress={() => runSignedIn(() => setIsSheetOpen(true))}
          />
        </Card>
      )}
      <InspectionRequestSheet
        listingId={listing.id}
        isOpen={isSheetOpen && canInspect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
