import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function OwnerDashboardScreen(): ReactElement {
  return <TabHeader title="Dashboard" />;
}
