import { ListingReviewsScreen } from '../../screens/reviews/ListingReviewsScreen';
import { OwnerReviewsScreen } from '../../screens/reviews/OwnerReviewsScreen';
import { ReviewFormScreen } from '../../screens/reviews/ReviewFormScreen';

export const REVIEW_ROUTES = {
  ReviewForm: { screen: ReviewFormScreen, linking: 'bookings/:bookingId/review' },
  ListingReviews: { screen: ListingReviewsScreen, linking: 'listings/:listingId/reviews' },
  OwnerReviews: { screen: OwnerReviewsScreen, linking: 'owner/reviews' },
};
