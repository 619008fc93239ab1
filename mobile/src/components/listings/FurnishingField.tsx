import { FURNISHING_OPTIONS, type Furnishing } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { FieldLayout } from '../common/FieldLayout';
import { SegmentedControl } from '../common/SegmentedControl';
import { FURNISHING_LABELS } from './listingLabels';

interface FurnishingFieldProps {
  value: Furnishing;
  onChange(furnishing: Furnishing): void;
}

export function FurnishingField(props: FurnishingFieldProps): ReactElement {
  return (
    <FieldLayout label="Furnishing">
      <SegmentedControl
        {...props}
        label="Furnishing"
        options={FURNISHING_OPTIONS}
        optionLabels={FURNISHING_LABELS}
      />
    </FieldLayout>
  );
}
