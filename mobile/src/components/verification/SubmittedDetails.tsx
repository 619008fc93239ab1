import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openMapsApp } from '../../lib/directions';
import { preventBreakAfterNumbers } from '../../lib/noBreakText';
import { Menu, MenuRow } from '../common/Menu';
import { PillButton } from '../common/PillButton';
import { AmenitiesSection } from '../listing/AmenitiesSection';
import { DescriptionSection } from '../listing/DescriptionSection';
import { LocationSection } from '../listing/LocationSection';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import { LivingConditionsSection } from '../livingConditions/LivingConditionsSection';
import { formatListingSize } from './approvalChanges';

/** The exact pin and the rest of what the owner submitted. */
export function SubmittedDetails({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { icon, label } = LISTING_TYPE_DISPLAY[listing.type];
  const { tourUrl } = listing;

  return (
    <View className="gap-6 pt-2">
      <View className="gap-3">
        <LocationSection listing={listing} />
        {/* The bundled map has no streets, so the address can only be checked in a maps app. */}
        <PillButton
          isCompact
          variant="tint"
          icon="map-outline"
          label="Check the pin in Maps"
          onPress={() => openMapsApp(listing)}
        />
      </View>
      <DescriptionSection description={listing.description} />
      <Menu>
        <MenuRow
          icon={icon}
          title={label}
          subtitle={preventBreakAfterNumbers(formatListingSize(listing))}
        />
        <MenuRow
          icon="calendar-outline"
          title="Minimum stay"
          subtitle={formatCount(listing.minPeriodCount, listing.priceUnit)}
        />
        {tourUrl && (
          <MenuRow
            icon="cube-outline"
            title="Virtual tour"
            subtitle={tourUrl}
            onPress={() => navigation.navigate('VirtualTour', { tourUrl })}
          />
        )}
      </Menu>
      <LivingConditionsSection listing={listing} />
      <AmenitiesSection listing={listing} />
    </View>
  );
}
