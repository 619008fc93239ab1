import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function AccountScreen(): ReactElement {
  return <TabHeader title="Profile" />;
}
