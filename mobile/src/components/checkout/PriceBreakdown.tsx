import { formatNaira } from '@zaure/domain/money';
import { calculatePrice, SERVICE_FEE_PERCENT, type PriceUnit } from '@zaure/domain/pricing';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../common/Divider';
import { ValueRow } from '../common/ValueRow';

interface PriceBreakdownProps {
  /** A listing, or a booking with its own copy of the price. */
  rate: { priceKobo: number; priceUnit: PriceUnit };
  periodCount: number;
  totalLabel?: string;
}

export function PriceBreakdown({
  rate: { priceKobo, priceUnit },
  periodCount,
  totalLabel = 'Total',
}: PriceBreakdownProps): ReactElement {
  const { subtotalKobo, serviceFeeKobo, totalKobo } = calculatePrice(priceKobo, periodCount);

  return (
    <View className="gap-2">
      <ValueRow
        label={`${formatNaira(priceKobo)} × ${formatCount(periodCount, priceUnit)}`}
        value={formatNaira(subtotalKobo)}
      />
      <ValueRow label={`Service fee (${SERVICE_FEE_PERCENT}%)`} value={formatNaira(serviceFeeKobo)} />
      <Divider />
      <ValueRow isTotal label={totalLabel} value={formatNaira(totalKobo)} />
    </View>
  );
}
