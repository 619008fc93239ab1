import { formatNaira } from '@zaure/domain/money';
import { calculatePrice, SERVICE_FEE_PERCENT, type PriceUnit } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ValueRow } from '../common/ValueRow';

interface EarningsPreviewProps {
  priceKobo: number | null;
  priceUnit: PriceUnit | null;
}

/** What the owner gets and what a tenant pays for one period. */
export function EarningsPreview({
  priceKobo,
  priceUnit,
}: EarningsPreviewProps): ReactElement | null {
  if (priceKobo === null || priceUnit === null) return null;
  const { subtotalKobo, serviceFeeKobo, totalKobo } = calculatePrice(priceKobo, 1);

  return (
    <Card className="gap-2 p-4">
      <ValueRow label="Tenants pay" value={formatNaira(totalKobo)} />
      <ValueRow
        label={`Service fee (${SERVICE_FEE_PERCENT}%)`}
        value={`−${formatNaira(serviceFeeKobo)}`}
      />
      <Divider />
      <ValueRow isTotal label={`You get each ${priceUnit}`} value={formatNaira(subtotalKobo)} />
    </Card>
  );
}
