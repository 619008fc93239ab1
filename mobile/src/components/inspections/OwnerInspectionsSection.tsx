import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSoonestInspections } from '../../hooks/useSoonestInspections';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { InspectionCard } from './InspectionCard';

const MAX_CARDS_PER_GROUP = 2;

/** The soonest inspections that need an answer, then the soonest others. */
export function OwnerInspectionsSection(): ReactElement | null {
  const navigation = useNavigation();
  const unansweredInspections = useSoonestInspections('owner', 'unanswered');
  const upcomingInspections = useSoonestInspections('owner', 'upcoming');
  const unansweredIds = new Set(unansweredInspections.map(({ id }) => id));
  const otherInspections = upcomingInspections.filter(({ id }) => !unansweredIds.has(id));
  const inspections = [unansweredInspections, otherInspections].flatMap((group) =>
    group.slice(0, MAX_CARDS_PER_GROUP)
  );
  if (inspections.length === 0) return null;

  return (
    <Section
      title="Inspections"
      action={
        <TextButton
          label="See all"
          accessibilityLabel="See all inspections"
          onPress={() => navigation.navigate('Inspections')}
          className="-my-2"
        />
      }>
      {inspections.map((inspection) => (
        <InspectionCard key={inspection.id} variant="list" inspection={inspection} />
      ))}
    </Section>
  );
}
