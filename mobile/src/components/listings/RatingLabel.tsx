import type { ListingSummary } from '@zaure/domain/listings';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface RatingLabelProps {
  listing: Pick<ListingSummary, 'ratingAverage' | 'ratingCount'>;
  isCountShown?: boolean;
}

export function RatingLabel({ listing, isCountShown = false }: RatingLabelProps): ReactElement {
  if (listing.ratingCount === 0) {
    return (
      <AppText variant="small" weight="bold" color="success">
        New
      </AppText>
    );
  }

  const averageText = listing.ratingAverage.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${averageText} from ${formatCount(listing.ratingCount, 'review')}`}
      className="flex-row items-center gap-1">
      <Icon name="star" size={14} color="star" />
      <AppText variant="small" weight="bold">
        {isCountShown ? `${averageText} (${listing.ratingCount})` : averageText}
      </AppText>
    </View>
  );
}
