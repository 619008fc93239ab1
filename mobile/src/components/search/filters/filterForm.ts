import type { DateSelection } from '@zaure/domain/dateSelection';
import {
  getDefaultPriceUnit,
  type Amenity,
  type Furnishing,
  type ListingType,
} from '@zaure/domain/listings';
import { INVALID_AMOUNT_MESSAGE, parseAmount } from '@zaure/domain/money';
import type { PriceUnit } from '@zaure/domain/pricing';
import { searchFiltersSchema } from '@zaure/domain/search';
import type { Control } from 'react-hook-form';
import { ValidationError } from 'yup';
import { formatAmountText } from '../../../lib/amountText';
import type { ListingFilters } from '../../../lib/searchCriteria';

/** ListingFilters as the controls edit them. A form value cannot be undefined. */
interface FilterValues {
  type: ListingType | null;
  /** Null until the user chooses a unit. */
  priceUnit: PriceUnit | null;
  minPriceText: string;
  maxPriceText: string;
  furnishing: Furnishing;
  hasConstantPower: boolean;
  dates: DateSelection;
  guestCount: number;
  minBedroomCount: number;
  amenities: Amenity[];
}

export interface FilterFieldProps {
  control: Control<FilterValues>;
}

const PRICE_FILTER_NAMES = { minPriceText: 'minPriceKobo', maxPriceText: 'maxPriceKobo' };
export type PriceFieldName = keyof typeof PRICE_FILTER_NAMES;

export function toFilterValues(filters: ListingFilters): FilterValues {
  return {
    type: filters.type ?? null,
    priceUnit: filters.priceUnit ?? null,
    minPriceText: formatAmountText(filters.minPriceKobo),
    maxPriceText: formatAmountText(filters.maxPriceKobo),
    furnishing: filters.furnishing ?? 'any',
    hasConstantPower: filters.hasConstantPower ?? false,
    dates: { startDate: filters.startDate, endDate: filters.endDate },
    guestCount: filters.guestCount ?? 1,
    minBedroomCount: filters.minBedroomCount ?? 0,
    amenities: filters.amenities ?? [],
  };
}

export function toListingFilters(values: FilterValues): ListingFilters {
  const minPriceKobo = parseAmount(values.minPriceText);
  const maxPriceKobo = parseAmount(values.maxPriceText);
  // priceUnit alone would exclude the listings that are priced in another unit.
  const hasPriceBound = minPriceKobo !== undefined || maxPriceKobo !== undefined;

  return {
    ...values.dates,
    type: values.type ?? undefined,
    priceUnit: hasPriceBound ? (values.priceUnit ?? getDefaultPriceUnit(values.type)) : undefined,
    minPriceKobo,
    maxPriceKobo,
    furnishing: values.furnishing === 'any' ? undefined : values.furnishing,
    hasConstantPower: values.hasConstantPower ? true : undefined,
    guestCount: values.guestCount > 1 ? values.guestCount : undefined,
    minBedroomCount: values.minBedroomCount > 0 ? values.minBedroomCount : undefined,
    amenities: values.amenities.length > 0 ? values.amenities : undefined,
  };
}

/** Checks one price field against the schema that the server applies. */
export function findPriceError(values: FilterValues, name: PriceFieldName): string | undefined {
  const text = values[name].trim();
  if (text !== '' && parseAmount(text) === undefined) return INVALID_AMOUNT_MESSAGE;
  try {
    searchFiltersSchema.validateSync(toListingFilters(values), { abortEarly: false });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.find(({ path }) => path === PRICE_FILTER_NAMES[name])?.message;
  }
}
