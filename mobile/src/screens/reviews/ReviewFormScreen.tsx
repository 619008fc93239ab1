import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Booking } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingQuery } from '../../api/bookings';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { ReviewForm } from '../../components/reviews/ReviewForm';
import { useCurrentUser } from '../../stores/sessionStore';

function ReviewFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-12 px-6 pt-6">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-[76px] w-[76px] rounded-field" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-4 w-4/5 rounded-full" />
          <SkeletonBlock className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      <View className="items-center gap-4 pb-8">
        <SkeletonBlock className="h-6 w-52 rounded-full" />
        <SkeletonBlock className="h-11 w-64 rounded-full" />
      </View>
      <SkeletonBlock className="h-32 rounded-field" />
    </SkeletonGroup>
  );
}

function ReviewUnavailableView({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();

  if (booking.hasReview) {
    const openReviews = (): void =>
      navigation.dispatch(StackActions.replace('ListingReviews', { listingId: booking.listingId }));
    return (
      <EmptyView
        icon="star"
        title="This stay has been reviewed"
        message="Each stay can be reviewed once."
        action={{ label: 'Read the reviews', onPress: openReviews }}
      />
    );
  }
  return (
    <EmptyView
      icon="time"
      title="Not open for review"
      message="Only the tenant can review a stay, from the day after check-out."
      action={{ label: 'Close', onPress: navigation.goBack }}
    />
  );
}

export function ReviewFormScreen({
  route,
}: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const user = useCurrentUser();
  const bookingQuery = useBookingQuery(route.params.bookingId);
  const booking = bookingQuery.data;

  const canReview =
    booking?.status === 'completed' && !booking.hasReview && booking.tenant.id === user?.id;
  if (canReview) return <ReviewForm key={booking.id} booking={booking} />;
  return (
    <>
      <StackHeader title="Write a review" />
      {booking ? (
        <ReviewUnavailableView booking={booking} />
      ) : (
        <QueryFallback query={bookingQuery} skeleton={<ReviewFormSkeleton />} />
      )}
    </>
  );
}
