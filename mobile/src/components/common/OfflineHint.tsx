import type { ReactElement } from 'react';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from './AppText';

/** Says why nearby controls are disabled. Renders nothing while online. */
export function OfflineHint({ action }: { action: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <AppText variant="caption" color="textMuted" className="text-center">
      Connect to the internet to {action}.
    </AppText>
  );
}
