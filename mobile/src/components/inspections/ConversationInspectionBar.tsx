import { useNavigation } from '@react-navigation/native';
import type { Inspection } from '@zaure/domain/inspections';
import { formatInspectionTime } from '@zaure/domain/inspectionSlots';
import { isInspectionOpen } from '@zaure/domain/inspectionTransitions';
import type { Conversation } from '@zaure/domain/messages';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useConversationInspection } from '../../hooks/useConversationInspection';
import { useInspectionState } from '../../hooks/useInspectionState';
import { useViewerRole } from '../../hooks/useViewerRole';
import { getCurrentTime } from '../../lib/clock';
import { TONES, type Tone } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { getInspectionBadge } from './inspectionLabels';
import { InspectionRequestSheet } from './InspectionRequestSheet';

interface BarButtonProps {
  label: string;
  tone: Tone;
  onPress(): void;
}

function BarButton({ label, tone, onPress }: BarButtonProps): ReactElement {
  const { color, backgroundClassName } = TONES[tone];

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'mx-4 mb-2 min-h-11 flex-row items-center gap-1.5 rounded-field py-1.5 pl-3 pr-2 active:opacity-70',
        backgroundClassName
      )}>
      <Icon name="eye-outline" size={20} color={color} />
      <AppText variant="small" weight="bold" color={color} className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={color} />
    </Pressable>
  );
}

function OpenInspectionButton({ inspection }: { inspection: Inspection }): ReactElement {
  const navigation = useNavigation();
  const state = useInspectionState(inspection);
  const prefix = state.status === 'accepted' ? 'Inspection' : 'Proposed';

  return (
    <BarButton
      label={`${prefix}: ${formatInspectionTime(inspection.startsAt)}`}
      tone={getInspectionBadge(state).tone}
      onPress={() =>
        navigation.navigate('Inspection', { inspectionId: inspection.id }, { pop: true })
      }
    />
  );
}

/** Pinned above the messages, where it stays in view after the inspection's card scrolls away. */
export function ConversationInspectionBar({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { listing } = conversation;
  const inspection = useConversationInspection(conversation);
  const isTenant = useViewerRole(conversation) === 'tenant';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!listing || conversation.restriction || inspection === undefined) return null;

  const hasOpenInspection = inspection && isInspectionOpen(inspection, getCurrentTime());
  const canRequest =
    isTenant && listing.status === 'verified' && conversation.booking?.status !== 'confirmed';

  return (
    <>
      {hasOpenInspection && <OpenInspectionButton inspection={inspection} />}
      {!hasOpenInspection && canRequest && (
        <BarButton
          label="Request a free inspection"
          tone="success"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <InspectionRequestSheet
        listingId={listing.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
