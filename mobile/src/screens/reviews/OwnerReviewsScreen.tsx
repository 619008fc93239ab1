import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnerReviewsQuery } from '../../api/reviews';
import { StackHeader } from '../../components/common/StackHeader';
import { ReviewList } from '../../components/reviews/ReviewList';

export function OwnerReviewsScreen(): ReactElement {
  const navigation = useNavigation();
  const reviewsQuery = useOwnerReviewsQuery();
  const openEditor = (): void => navigation.navigate('ListingEditor', {});

  return (
    <>
      <StackHeader title="Reviews of your places" />
      <ReviewList
        isListingShown
        query={reviewsQuery}
        emptyMessage="We ask each tenant for a review the day after they check out."
        emptyAction={{ label: 'List your place', onPress: openEditor }}
      />
    </>
  );
}
