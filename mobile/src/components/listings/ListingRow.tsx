import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { PhotoImage } from '../common/PhotoImage';
import { formatListingSubtitle } from './listingLabels';

interface ListingRowProps extends Pick<
  ListRowProps,
  'maxTitleLines' | 'trailing' | 'children' | 'onPress' | 'className'
> {
  listing: Pick<OwnerListingSummary, 'type' | 'location' | 'coverPhoto'> & { title: string };
  isLarge?: boolean;
}

/** A ListRow with a listing's thumbnail, title, type and location. */
export function ListingRow({
  listing,
  isLarge = false,
  ...rowProps
}: ListingRowProps): ReactElement {
  return (
    <ListRow
      maxTitleLines={2}
      {...rowProps}
      title={listing.title}
      subtitle={formatListingSubtitle(listing)}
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
