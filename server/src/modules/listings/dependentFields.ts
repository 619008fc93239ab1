// Each function takes `fields`, which is the stored listing with `input` applied.
import type { ListingFields, ListingInput } from '@zaure/domain/listingDrafts';
import { hasBackupPower } from '@zaure/domain/livingConditions';
import type { PriceUnit } from '@zaure/domain/pricing';
import { MAX_PERIOD_COUNTS } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import { createFieldError } from '../../lib/httpError';

export function resolveRoomCount(fields: ListingFields, input: ListingInput): number {
  if (fields.type === null || fields.type === 'hotel') return fields.roomCount;
  if ((input.roomCount ?? 1) > 1) {
    throw createFieldError('roomCount', 'Only a hotel can list more than one room.');
  }
  return 1;
}

export function resolveBackupPowerHours(fields: ListingFields, input: ListingInput): number | null {
  if (hasBackupPower(fields.backupPowerSource)) return fields.backupPowerHours;
  if ((input.backupPowerHours ?? 0) > 0) {
    throw createFieldError(
      'backupPowerSource',
      'Choose the backup power that runs for those hours.'
    );
  }
  return null;
}

/** A new priceUnit resets the stored count, so that 3 nights do not become 3 years. */
export function resolveMinPeriodCount(
  { priceUnit, minPeriodCount }: ListingFields,
  input: ListingInput,
  previousPriceUnit: PriceUnit | null
): number {
  const isUnitChanged = previousPriceUnit !== null && priceUnit !== previousPriceUnit;
  if (isUnitChanged && input.minPeriodCount === undefined) return 1;
  if (priceUnit !== null && minPeriodCount > MAX_PERIOD_COUNTS[priceUnit]) {
    const limitText = formatCount(MAX_PERIOD_COUNTS[priceUnit], priceUnit);
    throw createFieldError('minPeriodCount', `Choose a minimum stay of at most ${limitText}.`);
  }
  return minPeriodCount;
}
