import type { ReviewPage } from '@zaure/domain/reviews';
import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/pagination';
import { EmptyView, type EmptyViewProps } from '../common/EmptyView';
import { PagedList } from '../common/PagedList';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewListItem } from './ReviewListItem';
import { ReviewsSkeleton } from './ReviewsSkeleton';

interface ReviewListProps {
  query: PagedQuery<ReviewPage>;
  emptyMessage: string;
  emptyAction?: EmptyViewProps['action'];
  isListingShown?: boolean;
}

export function ReviewList({
  query,
  emptyMessage,
  emptyAction,
  isListingShown,
}: ReviewListProps): ReactElement {
  return (
    <PagedList
      query={query}
      header={<RatingSummaryCard summary={query.data?.pages[0]?.summary} />}
      renderItem={(review) => <ReviewListItem review={review} isListingShown={isListingShown} />}
      separator="divider"
      skeleton={<ReviewsSkeleton reviewCount={4} className="gap-6 px-6 pt-4" />}
      emptyView={
        <EmptyView icon="star" title="No reviews yet" message={emptyMessage} action={emptyAction} />
      }
    />
  );
}
