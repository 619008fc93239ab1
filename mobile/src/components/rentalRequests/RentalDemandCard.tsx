import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRentalDemandQuery } from '../../api/rentalRequests';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { IconCard } from '../common/IconCard';
import { formatDemand, listLgasInDemand } from './rentalRequestLabels';

/** The Dashboard's entry. It opens the owner's LGA that has the most unanswered requests. */
export function RentalDemandCard(): ReactElement {
  const navigation = useNavigation();
  const demandQuery = useRentalDemandQuery();
  useRefetchOnFocus(demandQuery);
  const demand = demandQuery.data;
  const locationId = demand && listLgasInDemand(demand)[0]?.id;

  return (
    <IconCard
      icon="megaphone-outline"
      title="Rental requests"
      subtitle={demand?.unansweredCount ? formatDemand(demand) : 'See what tenants are looking for'}
      onPress={() =>
        navigation.navigate('OpenRentalRequests', locationId ? { locationId } : undefined)
      }
    />
  );
}
