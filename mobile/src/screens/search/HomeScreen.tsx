import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function HomeScreen(): ReactElement {
  return <TabHeader title="Search" />;
}
