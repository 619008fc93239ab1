import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useListingReviewsQuery } from '../../api/reviews';
import { StackHeader } from '../../components/common/StackHeader';
import { ReviewList } from '../../components/reviews/ReviewList';

export function ListingReviewsScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const reviewsQuery = useListingReviewsQuery(route.params.listingId);

  return (
    <>
      <StackHeader title="Reviews" />
      <ReviewList
        query={reviewsQuery}
        emptyMessage="Only people who have stayed here can write one."
      />
    </>
  );
}
