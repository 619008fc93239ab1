import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function AccountLookupScreen(): ReactElement {
  return <TabHeader title="Accounts" />;
}
