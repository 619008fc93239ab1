import type { DateRange } from '@zaure/domain/calendarDates';
import { getDisplayedPrice } from '@zaure/domain/displayedPrice';
import type { ListingSummary } from '@zaure/domain/listings';
import { formatNaira } from '@zaure/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

interface ListingCardPriceProps {
  listing: Pick<ListingSummary, 'priceKobo' | 'priceUnit'>;
  dates?: Partial<DateRange>;
  isLarge?: boolean;
}

export function ListingCardPrice({
  listing,
  dates,
  isLarge = false,
}: ListingCardPriceProps): ReactElement {
  const { totalKobo, periodLabel } = getDisplayedPrice(listing, dates);

  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <AppText variant={isLarge ? 'heading' : 'body'} weight="extrabold" color="brand">
        {formatNaira(totalKobo)}
      </AppText>
      <AppText variant={isLarge ? 'small' : 'caption'} color="textMuted">
        {periodLabel}, with fees
      </AppText>
    </View>
  );
}
