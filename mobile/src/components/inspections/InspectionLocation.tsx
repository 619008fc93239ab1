import type { Inspection } from '@zaure/domain/inspections';
import { formatFullAddress, formatLocation } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { openMapsApp } from '../../lib/directions';
import { CopyButton } from '../common/CopyButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { PinMap } from '../map/PinMap';

/** Renders nothing until the inspection is accepted. */
export function InspectionLocation({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement | null {
  const { address, exactCoordinates, listing } = inspection;
  if (!address || !exactCoordinates) return null;

  const locationText = formatLocation(listing.location);
  return (
    <Section
      title={inspection.status === 'accepted' ? 'Where to meet' : 'Where it is'}
      action={
        <TextButton
          icon="navigate-outline"
          label="Directions"
          onPress={() => openMapsApp(exactCoordinates)}
          className="-my-2"
        />
      }>
      <ListRow
        title={address}
        subtitle={locationText}
        trailing={<CopyButton name="address" text={formatFullAddress(address, listing.location)} />}
        className="-mr-2.5"
      />
      <PinMap coordinates={exactCoordinates} isApproximate={false} />
    </Section>
  );
}
