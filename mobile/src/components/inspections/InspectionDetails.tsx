import { useNavigation } from '@react-navigation/native';
import type { Inspection } from '@zaure/domain/inspections';
import type { ReactElement } from 'react';
import { useInspectionState } from '../../hooks/useInspectionState';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollBody } from '../common/ScrollBody';
import { ListingRow } from '../listings/ListingRow';
import { FreeInspectionNotice } from './FreeInspectionNotice';
import { InspectionActions } from './InspectionActions';
import { describeStatus } from './inspectionLabels';
import { InspectionLocation } from './InspectionLocation';
import { InspectionSummary } from './InspectionSummary';

interface InspectionDetailsProps {
  inspection: Inspection;
  onRefresh(): Promise<unknown>;
}

export function InspectionDetails({ inspection, onRefresh }: InspectionDetailsProps): ReactElement {
  const navigation = useNavigation();
  const state = useInspectionState(inspection);
  const { listing, startsAt, conversationId } = inspection;
  const isListed = listing.status === 'verified';
  const isTenant = state.role === 'tenant';

  const openListing = (): void => navigation.navigate('Listing', { listingId: listing.id });

  function renderFooter(): ReactElement | undefined {
    if (state.isOpen) {
      return <InspectionActions key={startsAt} inspection={inspection} state={state} />;
    }
    if (!isTenant || !isListed) return undefined;
    return (
      <PillButton
        label={state.status === 'completed' ? 'Book this place' : 'View listing'}
        onPress={openListing}
      />
    );
  }

  return (
    <ScrollBody onRefresh={onRefresh} footer={renderFooter()}>
      <Card className="gap-3 p-4">
        <InspectionSummary startsAt={startsAt} state={state} />
        <AppText color="textMuted">{describeStatus(inspection, state)}</AppText>
      </Card>
      {state.isOpen && isTenant && !isListed && (
        <Notice
          tone="warning"
          message="This place is not listed now. Check with the owner before you go."
        />
      )}
      <FreeInspectionNotice viewerRole={state.role} />
      <InspectionLocation inspection={inspection} />
      <Menu>
        <ListingRow
          listing={listing}
          onPress={isListed ? openListing : undefined}
          className="py-3.5"
        />
        <ListRow
          title={state.otherParty.displayName}
          subtitle={isTenant ? 'Message the owner' : 'Message the tenant'}
          leading={<Avatar user={state.otherParty} />}
          trailing={<Icon name="chatbox-outline" color="brand" />}
          onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
          className="py-3.5"
        />
      </Menu>
    </ScrollBody>
  );
}
