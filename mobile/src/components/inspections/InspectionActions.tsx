import type { Inspection } from '@zaure/domain/inspections';
import { formatInspectionTime, type InspectionSlot } from '@zaure/domain/inspectionSlots';
import type { InspectionAction } from '@zaure/domain/inspectionTransitions';
import { getFirstName } from '@zaure/domain/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useInspectionActionMutation } from '../../api/inspections';
import type { InspectionState } from '../../hooks/useInspectionState';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { useIsOnline } from '../../stores/connectionStore';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Notice } from '../common/Notice';
import { OfflineHint } from '../common/OfflineHint';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { SlotForm } from './SlotForm';

const CLOSING_LABELS = { decline: 'Decline', cancel: 'Cancel' };

interface InspectionActionsProps {
  inspection: Inspection;
  state: InspectionState;
}

/** For an open inspection. In each open status, a party can either decline or cancel. */
export function InspectionActions({ inspection, state }: InspectionActionsProps): ReactElement {
  const actionMutation = useInspectionActionMutation(inspection);
  const [sheetAction, setSheetAction] = useState<InspectionAction>();
  const isOffline = !useIsOnline();
  const canAccept = state.canApply('accept');
  const closingAction = state.canApply('decline') ? 'decline' : 'cancel';
  const closingLabel = CLOSING_LABELS[closingAction];
  const name = getFirstName(state.otherParty.displayName);
  const timeText = preventBreakAfterNumbers(formatInspectionTime(inspection.startsAt));
  const buttonProps = { isCompact: true, isDisabled: isOffline, className: 'flex-auto' };

  const closeSheet = (): void => setSheetAction(undefined);
  const openSlotSheet = (): void => setSheetAction('reschedule');

  function applyAction(action: InspectionAction, slot?: InspectionSlot): void {
    actionMutation.mutate({ action, slot }, { onSuccess: closeSheet });
  }

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <PillButton
          {...buttonProps}
          variant="secondary"
          label={closingLabel}
          onPress={() => setSheetAction(closingAction)}
        />
        {canAccept ? (
          <PillButton
            {...buttonProps}
            label="Accept time"
            isLoading={actionMutation.isPending && !sheetAction}
            onPress={() => applyAction('accept')}
          />
        ) : (
          <PillButton {...buttonProps} variant="tint" label="Change time" onPress={openSlotSheet} />
        )}
      </View>
      {canAccept && (
        <TextButton
          icon="time-outline"
          label="Offer another time"
          isDisabled={isOffline}
          onPress={openSlotSheet}
          className="-mb-2"
        />
      )}
      <OfflineHint action="change this inspection" />
      <Sheet isOpen={sheetAction === 'reschedule'} onClose={closeSheet} title="Offer another time">
        <SlotForm
          currentStartsAt={inspection.startsAt}
          submitVerb="Offer"
          isSubmitting={actionMutation.isPending}
          onSubmit={(slot) => applyAction('reschedule', slot)}>
          <Notice message={`This replaces ${timeText}. ${name} needs to accept the new time.`} />
        </SlotForm>
      </Sheet>
      <ConfirmationSheet
        isOpen={sheetAction === closingAction}
        onClose={closeSheet}
        title={`${closingLabel} this inspection?`}
        message={`We will tell ${name} that ${timeText} is off. Nobody is charged.`}
        confirmLabel={`${closingLabel} inspection`}
        cancelLabel="Keep it"
        onConfirm={() => applyAction(closingAction)}
        mutation={{ isPending: actionMutation.isPending, error: null }}
      />
    </View>
  );
}
