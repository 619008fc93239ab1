import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/pagination';
import { PillButton } from './PillButton';

/** Loads the next page of a short list that shares its scroll view. A long list uses PagedList. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <PillButton
      isCompact
      variant="secondary"
      label="Show more"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
