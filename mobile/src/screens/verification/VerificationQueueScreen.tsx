import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function VerificationQueueScreen(): ReactElement {
  return <TabHeader title="Verify" />;
}
