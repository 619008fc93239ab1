import type { OwnerListingSummary } from '@zaure/domain/listingDrafts';
import type { ReactElement } from 'react';
import type { ListRowProps } from '../common/ListRow';
import { ListingRow } from '../listings/ListingRow';
import { formatListingTitle } from './draftLabels';

interface OwnerListingRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  listing: OwnerListingSummary;
}

/** A ListingRow that also takes a draft with no title. */
export function OwnerListingRow({ listing, ...rowProps }: OwnerListingRowProps): ReactElement {
  return <ListingRow {...rowProps} listing={{ ...listing, title: formatListingTitle(listing) }} />;
}
