import { useNavigation } from '@react-navigation/native';
import type { Inspection } from '@zaure/domain/inspections';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useInspectionState } from '../../hooks/useInspectionState';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactLabel } from '../common/FactLabel';
import { DisclosureIcon, Icon } from '../common/Icon';
import { InspectionActions } from './InspectionActions';
import { describeStatus } from './inspectionLabels';
import { InspectionSummary } from './InspectionSummary';

interface InspectionCardProps {
  inspection: Inspection;
  /**
   * A 'list' card names the listing and the other party, and has buttons only when it needs an
   * answer. An 'inline' card is for the listing's screen and its chat, which already name both.
   */
  variant: 'list' | 'inline';
}

export function InspectionCard({ inspection, variant }: InspectionCardProps): ReactElement {
  const navigation = useNavigation();
  const state = useInspectionState(inspection);
  const { id: inspectionId, startsAt, listing, address } = inspection;
  const isInline = variant === 'inline';
  const hasActions = isInline ? state.isOpen : state.canApply('accept');

  return (
    <Card className="gap-3 self-stretch p-4">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Inspection', { inspectionId }, { pop: true })}
        className="gap-3 active:opacity-70">
        {isInline && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="shield-checkmark" size={16} color="success" />
            <AppText variant="small" weight="extrabold" color="success">
              Free inspection
            </AppText>
          </View>
        )}
        <InspectionSummary startsAt={startsAt} state={state} trailing={<DisclosureIcon />} />
        <View className="gap-1">
          {isInline ? (
            <AppText variant="small" color="textMuted">
              {describeStatus(inspection, state)}
            </AppText>
          ) : (
            <>
              <FactLabel icon="home-outline" text={listing.title} />
              <FactLabel icon="person-outline" text={state.otherParty.displayName} />
            </>
          )}
          {address !== null && state.role === 'tenant' && (
            <FactLabel icon="location-outline" text={address} />
          )}
        </View>
      </Pressable>
      {/* The key closes a sheet that was opened for another time, or in a recycled list row. */}
      {hasActions && (
        <InspectionActions
          key={`${inspectionId}:${startsAt}`}
          inspection={inspection}
          state={state}
        />
      )}
    </Card>
  );
}
