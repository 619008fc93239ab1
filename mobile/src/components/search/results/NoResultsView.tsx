import type { Location } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { findWiderArea, NATIONWIDE_AREA } from '../../../lib/searchCriteria';
import { updateActiveSearch, useActiveSearch } from '../../../stores/searchStore';
import { EmptyView } from '../../common/EmptyView';
import { TextButton } from '../../common/TextButton';
import { listFilterLabels } from '../searchLabels';

/** Offers each way to widen the active search. `location` is the one that the search resolved to. */
export function NoResultsView({ location }: { location: Location | null }): ReactElement {
  const { area, filters } = useActiveSearch();
  const widerArea = findWiderArea(area, location);
  const hasFilters = listFilterLabels(filters).length > 0;
  const isUnknownArea = area.filters.query !== undefined && location === null;

  const [mainAction, ...otherActions] = [
    hasFilters && { label: 'Clear filters', onPress: () => updateActiveSearch({ filters: {} }) },
    widerArea !== undefined && {
      label: `Search within ${widerArea.filters.radiusKm} km`,
      onPress: () => updateActiveSearch({ area: widerArea }),
    },
    area.label !== NATIONWIDE_AREA.label && {
      label: 'Search all of Nigeria',
      onPress: () => updateActiveSearch({ area: NATIONWIDE_AREA }),
    },
  ].filter((action) => action !== false);

  return (
    <EmptyView
      icon="search"
      title={hasFilters ? 'No places match' : 'No places found'}
      message={
        isUnknownArea
          ? 'Check the spelling, or try the name of the LGA or city.'
          : 'Widen your search, or save it and we will tell you when one is listed.'
      }
      action={mainAction}>
      {otherActions.map((action) => (
        <TextButton key={action.label} {...action} />
      ))}
    </EmptyView>
  );
}
