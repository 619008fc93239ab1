import { getDefaultPriceUnit } from '@zaure/domain/listings';
import type { Location } from '@zaure/domain/locations';
import { INVALID_AMOUNT_MESSAGE, parseAmount } from '@zaure/domain/money';
import {
  BUDGET_LIMIT_MESSAGE,
  budgetSchema,
  MISSING_LOCATION_MESSAGE,
  rentalRequestInputSchema,
  type RentalRequest,
  type RentalRequestInput,
} from '@zaure/domain/rentalRequests';
import { formatCount } from '@zaure/domain/text';
import { mixed, string, type InferType } from 'yup';
import { formatAmountText } from './amountText';
import { getToday } from './clock';
import type { ListingFilters } from './searchCriteria';

/** The request as the form's controls hold it: the budget as typed, and the whole location. */
export const rentalRequestFormSchema = rentalRequestInputSchema
  .omit(['budgetKobo', 'locationId'])
  .shape({
    location: mixed<Location>().required(MISSING_LOCATION_MESSAGE),
    budgetText: string()
      .trim()
      .defined()
      .test('amount', INVALID_AMOUNT_MESSAGE, (text) => !text || parseAmount(text) !== undefined)
      .test('limit', BUDGET_LIMIT_MESSAGE, (text) => budgetSchema.isValidSync(parseAmount(text))),
  });
export type RentalRequestFormValues = InferType<typeof rentalRequestFormSchema>;

/** What a new request starts with: an earlier request, or the filters of a search. */
export type RentalRequestTemplate = Partial<RentalRequest>;

export function toRentalRequestTemplate(
  filters: ListingFilters,
  location: Location | null
): RentalRequestTemplate {
  const { minBedroomCount } = filters;
  return {
    type: filters.type ?? (filters.priceUnit === 'night' ? 'shortlet' : undefined),
    location: location ?? undefined,
    budgetKobo: filters.maxPriceKobo,
    budgetUnit: filters.priceUnit,
    moveInDate: filters.startDate,
    furnishing: filters.furnishing,
    // A request has no field for bedrooms.
    note: minBedroomCount ? `At least ${formatCount(minBedroomCount, 'bedroom')}.` : undefined,
  };
}

export function toRentalRequestFormValues(
  template: RentalRequestTemplate = {}
): Partial<RentalRequestFormValues> {
  const { type = 'apartment', moveInDate } = template;
  return {
    type,
    location: template.location,
    locationText: template.locationText ?? '',
    budgetText: formatAmountText(template.budgetKobo),
    budgetUnit: template.budgetUnit ?? getDefaultPriceUnit(type),
    moveInDate: moveInDate && moveInDate >= getToday() ? moveInDate : null,
    furnishing: template.furnishing ?? 'any',
    note: template.note ?? '',
  };
}

export function toRentalRequestInput({
  location,
  budgetText,
  ...fields
}: RentalRequestFormValues): RentalRequestInput {
  return { ...fields, locationId: location.id, budgetKobo: parseAmount(budgetText) };
}
