import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { usePushPermission } from '../../hooks/usePushPermission';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';

/** Renders nothing unless the permission is missing and the user can grant it. */
export function PushPermissionCard(): ReactElement | null {
  const { permission, requestPermission } = usePushPermission();
  if (permission !== 'requestable' && permission !== 'blocked') return null;

  return (
    <Card className="gap-3 p-4">
      <ListRow
        leading={<IconCircle icon="notifications-off-outline" tone="warning" />}
        title="Notifications are off"
        subtitle="This phone shows you updates only when you open Zaure."
      />
      {permission === 'requestable' ? (
        <PillButton isCompact label="Turn on notifications" onPress={requestPermission} />
      ) : (
        <PillButton isCompact variant="tint" label="Open Settings" onPress={openSettings} />
      )}
    </Card>
  );
}
