import type { Quote } from './bookings';
import type { DateRange } from './calendarDates';
import { formatNaira } from './money';
import { SERVICE_FEE_PERCENT } from './pricing';
import { formatCount } from './text';

export interface ValueLine {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** The lines that add up to totalKobo. */
export function listPriceLines(price: Omit<Quote, keyof DateRange>): ValueLine[] {
  const periodText = formatCount(price.periodCount, price.priceUnit);
  return [
    {
      label: `${formatNaira(price.priceKobo)} × ${periodText}`,
      value: formatNaira(price.subtotalKobo),
    },
    { label: `Service fee (${SERVICE_FEE_PERCENT}%)`, value: formatNaira(price.serviceFeeKobo) },
  ];
}
