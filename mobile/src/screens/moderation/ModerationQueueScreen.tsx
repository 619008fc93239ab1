import type { ReactElement } from 'react';
import { TabHeader } from '../../components/common/TabHeader';

export function ModerationQueueScreen(): ReactElement {
  return <TabHeader title="Moderation" />;
}
