import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@zaure/domain/listings';
import { formatCount } from '@zaure/domain/text';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListingReviewsQuery } from '../../api/reviews';
import { Divider } from '../common/Divider';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { SectionFallback } from '../common/SectionFallback';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewListItem } from './ReviewListItem';
import { ReviewsSkeleton } from './ReviewsSkeleton';

const RECENT_REVIEW_COUNT = 2;

interface ListingReviewsSectionProps {
  listing: Pick<ListingSummary, 'id' | 'ratingCount'>;
}

function RecentReviews({ listing }: ListingReviewsSectionProps): ReactElement {
  const navigation = useNavigation();
  const reviewsQuery = useListingReviewsQuery(listing.id);
  const firstPage = reviewsQuery.data?.pages[0];

  if (!firstPage) {
    return (
      <SectionFallback
        query={reviewsQuery}
        subject="Reviews"
        skeleton={<ReviewsSkeleton reviewCount={RECENT_REVIEW_COUNT} className="gap-6" />}
      />
    );
  }
  return (
    <View>
      <RatingSummaryCard summary={firstPage.summary} />
      {firstPage.items.slice(0, RECENT_REVIEW_COUNT).map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewListItem review={review} maxTextLines={4} />
        </Fragment>
      ))}
      <PillButton
        isCompact
        variant="secondary"
        label={
          listing.ratingCount === 1
            ? 'Show the whole review'
            : `Show all ${formatCount(listing.ratingCount, 'review')}`
        }
        onPress={() => navigation.navigate('ListingReviews', { listingId: listing.id })}
      />
    </View>
  );
}

export function ListingReviewsSection({ listing }: ListingReviewsSectionProps): ReactElement {
  return (
    <Section title="Reviews">
      {listing.ratingCount > 0 ? (
        <RecentReviews listing={listing} />
      ) : (
        <ListRow
          leading={<IconCircle icon="star-outline" />}
          title="No reviews yet"
          subtitle="Only people who have stayed here can write one."
        />
      )}
    </Section>
  );
}
