import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/pagination';
import { EmptyView, type EmptyViewProps } from '../common/EmptyView';

interface EmptyQueueViewProps extends Omit<EmptyViewProps, 'action'> {
  query: PagedQuery<unknown>;
}

/** The EmptyView of an admin queue. Its action refetches `query` and shows the progress. */
export function EmptyQueueView({ query, ...viewProps }: EmptyQueueViewProps): ReactElement {
  return (
    <EmptyView
      {...viewProps}
      action={{ label: 'Check again', isLoading: query.isRefetching, onPress: query.refetch }}
    />
  );
}
