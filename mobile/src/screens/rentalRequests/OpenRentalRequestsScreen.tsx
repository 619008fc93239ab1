import type { StaticScreenProps } from '@react-navigation/native';
import type { Location } from '@zaure/domain/locations';
import { useState, type ReactElement } from 'react';
import { useOpenRentalRequestsQuery, useRentalDemandQuery } from '../../api/rentalRequests';
import { CircleButton } from '../../components/common/CircleButton';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { LocationSheet } from '../../components/locations/LocationSheet';
import { AreaChips } from '../../components/rentalRequests/AreaChips';
import { OpenRequestCard } from '../../components/rentalRequests/OpenRequestCard';

export function OpenRentalRequestsScreen({
  route,
}: StaticScreenProps<{ locationId?: number } | undefined>): ReactElement {
  const [locationId, setLocationId] = useState(route.params?.locationId);
  const [addedAreas, setAddedAreas] = useState<Location[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestsQuery = useOpenRentalRequestsQuery(locationId);
  const ownLgas = useRentalDemandQuery().data?.lgas.map((lga) => lga.location) ?? [];

  const openSheet = (): void => setIsSheetOpen(true);

  function addArea(area: Location): void {
    setAddedAreas([...addedAreas, area]);
    setLocationId(area.id);
  }

  const emptyView = locationId ? (
    <EmptyView
      icon="megaphone"
      title="No requests in this area"
      message="Nobody is looking here right now. Try a nearby LGA."
      action={{ label: 'Show all areas', onPress: () => setLocationId(undefined) }}
    />
  ) : (
    <EmptyView
      icon="megaphone"
      title="No open requests"
      message="When tenants post what they are looking for, you can respond here."
    />
  );

  return (
    <>
      <StackHeader
        title="Rental requests"
        action={
          <CircleButton
            variant="plain"
            color="navy"
            icon="search-outline"
            label="Search by area"
            onPress={openSheet}
          />
        }
      />
      <AreaChips
        areas={[...ownLgas, ...addedAreas]}
        selectedId={locationId}
        onChange={setLocationId}
        onChooseArea={openSheet}
      />
      <PagedList
        key={locationId}
        query={requestsQuery}
        skeleton={<CardListSkeleton />}
        emptyView={emptyView}
        renderItem={(rentalRequest) => <OpenRequestCard rentalRequest={rentalRequest} />}
      />
      <LocationSheet
        title="Choose an LGA or area"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={addArea}
      />
    </>
  );
}
