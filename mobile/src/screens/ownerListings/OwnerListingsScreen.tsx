import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function OwnerListingsScreen(): ReactElement {
  return <TabHeader title="Listings" />;
}
