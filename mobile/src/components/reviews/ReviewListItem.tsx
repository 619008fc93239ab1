import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { Review } from '@zaure/domain/reviews';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FactLabel } from '../common/FactLabel';
import { ListRow } from '../common/ListRow';
import { ReportButton } from '../moderation/ReportButton';
import { StarRow } from './StarRow';

interface ReviewListItemProps {
  review: Review;
  isListingShown?: boolean;
  maxTextLines?: number;
}

export function ReviewListItem({
  review,
  isListingShown = false,
  maxTextLines,
}: ReviewListItemProps): ReactElement {
  return (
    <View className="gap-2.5 py-4">
      <ListRow
        title={review.author.displayName}
        maxTitleLines={1}
        subtitle={isListingShown ? review.listingTitle : undefined}
        leading={<Avatar user={review.author} />}
        trailing={
          <ReportButton
            isIconOnly
            target={{ type: 'review', id: review.id }}
            authorId={review.author.id}
          />
        }>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StarRow rating={review.starCount} />
          <AppText variant="small" color="textMuted">
            {formatLagosTime(review.createdAt, 'MMM YYYY')}
          </AppText>
        </View>
      </ListRow>
      {review.text ? <AppText numberOfLines={maxTextLines}>{review.text}</AppText> : null}
      {review.powerHours !== null && (
        <FactLabel
          icon="flash-outline"
          text={`Had power ${formatCount(review.powerHours, 'hour')} a day`}
        />
      )}
    </View>
  );
}
