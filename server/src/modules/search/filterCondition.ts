import type { SearchFilters } from '@zaure/domain/search';
import type { RawBuilder } from 'kysely';

export type FilterName = keyof SearchFilters;

/** Returns a filter as SQL text, or SQL NULL when it is not set. */
export type FilterReader = (name: FilterName) => RawBuilder<unknown>;

/** A condition on the search_entries row `entry`. It applies when the filter is set. */
export interface FilterCondition {
  filterName: FilterName;
  buildCondition(readFilter: FilterReader, now: Date): RawBuilder<unknown>;
  /** Follows from the condition, in a form that selects index ranges. */
  buildIndexCondition?(readFilter: FilterReader): RawBuilder<unknown>;
}
