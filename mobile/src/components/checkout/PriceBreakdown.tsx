import { formatNaira } from '@zaure/domain/money';
import { listPriceLines } from '@zaure/domain/priceLines';
import { calculatePrice, type PriceUnit } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../common/Divider';
import { ValueRow } from '../common/ValueRow';

interface PriceBreakdownProps {
  /** A listing, or a booking with its own copy of the price. */
  rate: { priceKobo: number; priceUnit: PriceUnit };
  periodCount: number;
}

export function PriceBreakdown({
  rate: { priceKobo, priceUnit },
  periodCount,
}: PriceBreakdownProps): ReactElement {
  const price = calculatePrice(priceKobo, periodCount);

  return (
    <View className="gap-2">
      {listPriceLines({ priceKobo, priceUnit, periodCount, ...price }).map((line) => (
        <ValueRow key={line.label} {...line} />
      ))}
      <Divider />
      <ValueRow isTotal label="Total" value={formatNaira(price.totalKobo)} />
    </View>
  );
}
