import { formatNaira } from '@zaure/domain/money';
import { calculatePrice } from '@zaure/domain/pricing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/shadows';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { StepperRow } from '../common/StepperRow';

const PRICE_TIERS = ['low', 'medium', 'high'] as const;
type PriceTier = (typeof PRICE_TIERS)[number];

const NIGHTLY_PRICES_KOBO = { low: 25_000_00, medium: 50_000_00, high: 100_000_00 };
const PRICE_LABELS = {
  low: formatNaira(NIGHTLY_PRICES_KOBO.low),
  medium: formatNaira(NIGHTLY_PRICES_KOBO.medium),
  high: formatNaira(NIGHTLY_PRICES_KOBO.high),
};

export function EarningsEstimator(): ReactElement {
  const [priceTier, setPriceTier] = useState<PriceTier>('medium');
  const [nightCount, setNightCount] = useState(12);
  const { subtotalKobo } = calculatePrice(NIGHTLY_PRICES_KOBO[priceTier], nightCount);

  return (
    <View style={SHADOWS.floating} className="gap-3 rounded-card bg-surface p-4">
      <View accessible aria-live="polite">
        <AppText variant="small" color="textMuted">
          At {PRICE_LABELS[priceTier]} a night, you would get
        </AppText>
        <AppText variant="display" color="brand">
          {formatNaira(subtotalKobo)} <AppText color="textMuted">a month</AppText>
        </AppText>
      </View>
      <SegmentedControl<PriceTier>
        label="Price for a night"
        options={PRICE_TIERS}
        optionLabels={PRICE_LABELS}
        value={priceTier}
        onChange={setPriceTier}
      />
      <StepperRow
        title="Nights booked"
        value={nightCount}
        min={1}
        max={30}
        onChange={setNightCount}
      />
    </View>
  );
}
