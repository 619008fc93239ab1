import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function OwnerBookingsScreen(): ReactElement {
  return <TabHeader title="Bookings" />;
}
