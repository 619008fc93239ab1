import { MAX_PERIOD_COUNTS, type StayRules } from '@zaure/domain/stays';
import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import { FieldLayout } from '../common/FieldLayout';
import { StepperRow } from '../common/StepperRow';
import { PERIOD_COUNT_LABELS } from '../listings/listingLabels';

interface MinimumStayFieldProps extends StayRules {
  error?: string;
  onChange(minPeriodCount: number): void;
}

export function MinimumStayField({
  priceUnit,
  minPeriodCount,
  error,
  onChange,
}: MinimumStayFieldProps): ReactElement {
  return (
    <FieldLayout label="Minimum stay" error={error}>
      <Card className="px-4 py-3">
        <StepperRow
          title={PERIOD_COUNT_LABELS[priceUnit]}
          subtitle="Shortest booking"
          value={minPeriodCount}
          min={1}
          max={MAX_PERIOD_COUNTS[priceUnit]}
          onChange={onChange}
        />
      </Card>
    </FieldLayout>
  );
}
