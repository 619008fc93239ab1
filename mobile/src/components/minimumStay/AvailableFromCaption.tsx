import type { ListingSummary } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { findAvailableFromLabel } from './stayRuleLabels';

/** For a card that is too narrow for StayRuleBadges. */
export function AvailableFromCaption({
  listing,
}: {
  listing: ListingSummary;
}): ReactElement | null {
  const label = findAvailableFromLabel(listing);
  if (!label) return null;

  return (
    <AppText variant="caption" weight="extrabold" color="warning">
      {label}
    </AppText>
  );
}
