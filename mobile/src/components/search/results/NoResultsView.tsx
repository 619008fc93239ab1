import { useNavigation } from '@react-navigation/native';
import type { Location } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { useSignInGuard } from '../../../hooks/useSignInGuard';
import { toRentalRequestTemplate } from '../../../lib/rentalRequestForm';
import { findWiderArea, NATIONWIDE_AREA } from '../../../lib/searchCriteria';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { EmptyView } from '../../common/EmptyView';
import { PillButton } from '../../common/PillButton';
import { TextButton } from '../../common/TextButton';
import { listFilterLabels } from '../searchLabels';

/** Offers to widen the active search or post it as a request. The search resolved to `location`. */
export function NoResultsView({ location }: { location: Location | null }): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const { area, filters } = useActiveSearch();
  const widerArea = findWiderArea(area, location);
  const { startDate, endDate, ...otherFilters } = filters;
  const hasFilters = listFilterLabels(filters).length > 0;
  const canKeepDates = startDate !== undefined && listFilterLabels(otherFilters).length > 0;
  const isUnknownArea = area.filters.query !== undefined && location === null;

  const [mainAction, ...otherActions] = [
    hasFilters && {
      label: canKeepDates ? 'Keep only my dates' : 'Clear filters',
      onPress: () => updateActiveSearch({ filters: canKeepDates ? { startDate, endDate } : {} }),
    },
    widerArea !== undefined && {
      label: `Search within ${widerArea.filters.radiusKm} km`,
      onPress: () => updateActiveSearch({ area: widerArea }),
    },
    area.label !== NATIONWIDE_AREA.label && {
      label: 'Search all of Nigeria',
      onPress: () => updateActiveSearch({ area: NATIONWIDE_AREA }),
    },
  ].filter((action) => action !== false);

  function openRequestForm(): void {
    const template = toRentalRequestTemplate(filters, location);
    runSignedIn(() => navigation.navigate('RentalRequestForm', { template }));
  }

  return (
    <EmptyView
      icon="search"
      title={hasFilters ? 'No places match' : 'No places found'}
      message={
        isUnknownArea
          ? 'Check the spelling, or try the name of the LGA or city.'
          : 'Widen your search, save it for an alert, or post a request for owners to answer.'
      }
      action={mainAction}>
      {otherActions.map((action) => (
        <TextButton key={action.label} {...action} />
      ))}
      <PillButton
        isCompact
        variant="tint"
        icon="megaphone-outline"
        label="Post a request"
        onPress={openRequestForm}
      />
    </EmptyView>
  );
}
