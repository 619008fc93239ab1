import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function TenantBookingsScreen(): ReactElement {
  return <TabHeader title="Bookings" />;
}
