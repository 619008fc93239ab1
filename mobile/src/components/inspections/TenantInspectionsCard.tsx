import { useNavigation } from '@react-navigation/native';
import { formatInspectionTime } from '@zaure/domain/inspectionSlots';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSoonestInspections } from '../../hooks/useSoonestInspections';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { IconCard } from '../common/IconCard';

/** Leads from the top of the tenant's bookings to their upcoming inspections, if there are any. */
export function TenantInspectionsCard(): ReactElement | null {
  const navigation = useNavigation();
  const inspections = useSoonestInspections('tenant', 'upcoming');
  const [nextInspection] = inspections;
  if (!nextInspection) return null;

  const needsAnswer = inspections.some(({ status }) => status === 'awaiting_tenant');
  const timeText = preventBreakAfterNumbers(formatInspectionTime(nextInspection.startsAt));
  return (
    <View className="pb-4">
      <IconCard
        icon="eye-outline"
        tone={needsAnswer ? 'warning' : 'success'}
        title="Your inspections"
        subtitle={needsAnswer ? 'A new time needs your answer' : `Next: ${timeText}`}
        onPress={() => navigation.navigate('Inspections')}
      />
    </View>
  );
}
