import type { InspectionSlot } from '@zaure/domain/inspectionSlots';
import type { ReactElement } from 'react';
import { useRequestInspectionMutation } from '../../api/inspections';
import { showToast } from '../../lib/toasts';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { ErrorNotice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FreeInspectionNotice } from './FreeInspectionNotice';
import { SlotForm } from './SlotForm';

interface InspectionRequestSheetProps {
  listingId: string;
  isOpen: boolean;
  onClose(): void;
}

export function InspectionRequestSheet({
  listingId,
  isOpen,
  onClose,
}: InspectionRequestSheetProps): ReactElement {
  const requestMutation = useRequestInspectionMutation();

  function closeSheet(): void {
    requestMutation.reset();
    onClose();
  }

  function handleSuccess(): void {
    onClose();
    showToast('success', 'Request sent. We will tell you when the owner answers.');
    offerPushPermission('inspection');
  }

  function requestSlot(slot: InspectionSlot): void {
    requestMutation.mutate({ listingId, ...slot }, { onSuccess: handleSuccess });
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title="When can you visit?">
      <SlotForm
        submitVerb="Request"
        isSubmitting={requestMutation.isPending}
        onSubmit={requestSlot}>
        {requestMutation.error ? (
          <ErrorNotice error={requestMutation.error} />
        ) : (
          <FreeInspectionNotice viewerRole="tenant" />
        )}
      </SlotForm>
    </Sheet>
  );
}
