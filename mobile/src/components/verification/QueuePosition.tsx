import type { ReactElement } from 'react';
import { listLoadedItems } from '../../api/pagination';
import { useVerificationQueueQuery } from '../../api/verification';
import { AppText } from '../common/AppText';

/** "1 of 7", or "1 of 20+" while the queue has pages that are not loaded. */
export function QueuePosition({ listingId }: { listingId: string }): ReactElement | null {
  const { data, hasNextPage } = useVerificationQueueQuery();
  const listings = listLoadedItems(data);
  const index = listings.findIndex(({ id }) => id === listingId);
  if (index === -1) return null;

  return (
    <AppText variant="small" weight="bold" color="navy">
      {`${index + 1} of ${listings.length}${hasNextPage ? '+' : ''}`}
    </AppText>
  );
}
