import type { ListingFields } from '@zaure/domain/listingDrafts';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

interface OwnerPriceProps {
  listing: Pick<ListingFields, 'priceKobo' | 'priceUnit'>;
}

/** The price as the owner set it, without the service fee. */
export function OwnerPrice({ listing }: OwnerPriceProps): ReactElement | null {
  if (listing.priceKobo === null || listing.priceUnit === null) return null;
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <AppText weight="extrabold" color="brand">
        {formatNaira(listing.priceKobo)}
      </AppText>
      <AppText variant="small" color="textMuted">{`a ${listing.priceUnit}`}</AppText>
    </View>
  );
}
