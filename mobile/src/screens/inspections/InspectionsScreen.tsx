import type { InspectionRole } from '@zaure/domain/inspections';
import { useState, type ReactElement } from 'react';
import { useInspectionsQuery } from '../../api/inspections';
import { EmptyView } from '../../components/common/EmptyView';
import { SegmentedList } from '../../components/common/SegmentedList';
import { SignedOutView } from '../../components/common/SignedOutView';
import { StackHeader } from '../../components/common/StackHeader';
import { InspectionCard } from '../../components/inspections/InspectionCard';
import { useSearchAction } from '../../hooks/useSearchAction';
import { useActiveRole } from '../../stores/preferencesStore';
import { useIsSignedIn } from '../../stores/sessionStore';

const SEGMENTS = ['upcoming', 'past'] as const;
type Segment = (typeof SEGMENTS)[number];

const SEGMENT_LABELS: Record<Segment, string> = { upcoming: 'Upcoming', past: 'Past' };
const EMPTY_MESSAGES: Record<InspectionRole, string> = {
  tenant: 'You can see any monthly or yearly place for free before you pay.',
  owner: 'When a tenant asks to see one of your monthly or yearly places, it shows here.',
};

function InspectionList(): ReactElement {
  const role = useActiveRole();
  const [segment, setSegment] = useState<Segment>('upcoming');
  const inspectionsQuery = useInspectionsQuery(role, segment);
  const searchAction = useSearchAction('Find a place');

  return (
    <SegmentedList
      segments={{
        label: 'Inspections to show',
        options: SEGMENTS,
        optionLabels: SEGMENT_LABELS,
        value: segment,
        onChange: setSegment,
      }}
      className="pt-4"
      query={inspectionsQuery}
      emptyView={
        <EmptyView
          icon="eye"
          title={`No ${segment} inspections`}
          message={EMPTY_MESSAGES[role]}
          action={searchAction}
        />
      }
      renderItem={(inspection) => <InspectionCard variant="list" inspection={inspection} />}
    />
  );
}

export function InspectionsScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <StackHeader title="Inspections" />
      {isSignedIn ? (
        <InspectionList />
      ) : (
        <SignedOutView
          icon="eye"
          title="See it before you pay"
          message="Sign in to arrange free inspections with owners."
        />
      )}
    </>
  );
}
