import { isInspectable } from '@zaure/domain/inspections';
import type { Listing } from '@zaure/domain/listings';
import { formatLocation } from '@zaure/domain/locations';
import type { ReactElement } from 'react';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { PinMap } from '../map/PinMap';

export function LocationSection({ listing }: { listing: Listing }): ReactElement {
  const { address, latitude, longitude } = listing;
  const locationText = formatLocation(listing.location);
  const addressHint = isInspectable(listing)
    ? 'You get the full address once your inspection or booking is confirmed.'
    : 'You get the full address once your booking is confirmed.';

  return (
    <Section title="Where it is">
      <PinMap coordinates={{ latitude, longitude }} isApproximate={address === null} />
      <ListRow title={address ?? locationText} subtitle={address ? locationText : addressHint} />
    </Section>
  );
}
