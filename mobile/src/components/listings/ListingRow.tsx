import type { ListingSummary } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { LISTING_TYPE_DISPLAY } from './listingLabels';

interface ListingRowProps extends Pick<
  ListRowProps,
  'trailing' | 'children' | 'onPress' | 'className'
> {
  listing: Pick<ListingSummary, 'title' | 'type' | 'location' | 'coverPhoto'>;
  isLarge?: boolean;
}

/** A listing's thumbnail, title, type and area, for screens that are about something else. */
export function ListingRow({
  listing,
  isLarge = false,
  ...rowProps
}: ListingRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={listing.title}
      maxTitleLines={2}
      subtitle={`${LISTING_TYPE_DISPLAY[listing.type].label} · ${listing.location.name}`}
      leading={
        <PhotoImage
          photo={listing.coverPhoto}
          variant="thumbnail"
          className={clsx('rounded-field', isLarge ? 'h-[76px] w-[76px]' : 'h-[52px] w-[52px]')}
        />
      }
    />
  );
}
