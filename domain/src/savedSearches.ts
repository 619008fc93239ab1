import { object, type InferType } from 'yup';
import type { Location } from './locations';
import { searchFiltersSchema, type SearchFilters } from './search';
import { createBooleanSchema } from './validation';

export const MAX_SAVED_SEARCH_COUNT = 20;

export interface SavedSearch {
  id: string;
  /** The parameters of GET /listings that run the search again. */
  filters: SearchFilters;
  /** The location that filters.locationId names. */
  location: Location | null;
  isAlertEnabled: boolean;
  createdAt: string;
}

const alertSettingSchema = createBooleanSchema('the alert setting');

export const savedSearchInputSchema = searchFiltersSchema.shape({
  isAlertEnabled: alertSettingSchema.default(true),
});
export type SavedSearchInput = InferType<typeof savedSearchInputSchema>;

export const savedSearchUpdateSchema = object({ isAlertEnabled: alertSettingSchema.required() });
export type SavedSearchUpdate = InferType<typeof savedSearchUpdateSchema>;
