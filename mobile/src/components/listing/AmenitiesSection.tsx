import type { Listing } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Section } from '../common/Section';
import { AMENITY_DISPLAY, formatFurnishing } from '../listings/listingLabels';

interface AmenitiesSectionProps {
  listing: Pick<Listing, 'amenities' | 'isFurnished'>;
}

function AmenityItem({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="w-1/2 flex-row items-center gap-2.5 pr-2">
      <Icon name={icon} color="brand" />
      <AppText className="flex-1">{label}</AppText>
    </View>
  );
}

export function AmenitiesSection({ listing }: AmenitiesSectionProps): ReactElement {
  return (
    <Section title="Amenities">
      <View className="flex-row flex-wrap gap-y-3.5">
        <AmenityItem icon="home-outline" label={formatFurnishing(listing)} />
        {listing.amenities.map((amenity) => (
          <AmenityItem key={amenity} {...AMENITY_DISPLAY[amenity]} />
        ))}
      </View>
    </Section>
  );
}
