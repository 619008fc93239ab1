import { formatNaira } from '@zaure/domain/money';
import { calculatePrice, SERVICE_FEE_PERCENT, type PriceUnit } from '@zaure/domain/pricing';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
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
  const { subtotalKobo, totalKobo } = calculatePrice(priceKobo, 1);

  return (
    <Card className="gap-2 p-4">
      <ValueRow isTotal label={`You get each ${priceUnit}`} value={formatNaira(subtotalKobo)} />
      <Divider />
      <AppText variant="small" color="textMuted">
        Tenants pay {formatNaira(totalKobo)}, which includes our {SERVICE_FEE_PERCENT}% service fee.
      </AppText>
    </Card>
  );
}
