import { STAR_COUNTS } from '@zaure/domain/reviews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../common/Icon';

function getStarIcon(position: number, rating: number): IconName {
  if (rating >= position) return 'star';
  return rating > position - 1 ? 'star-half' : 'star-outline';
}

/** Five stars, filled to `rating` rounded to the nearest half. */
export function StarRow({ rating }: { rating: number }): ReactElement {
  const roundedRating = Math.round(rating * 2) / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={`${roundedRating} out of 5 stars`}
      className="flex-row gap-0.5">
      {STAR_COUNTS.map((position) => (
        <Icon key={position} name={getStarIcon(position, roundedRating)} size={14} color="star" />
      ))}
    </View>
  );
}
