import { useLinkTo } from '@react-navigation/native';
import type { PushData } from '@zaure/domain/notifications';
import { useMarkNotificationReadMutation } from '../api/notifications';
import { updatePreferences } from '../stores/preferencesStore';
import { getSession } from '../stores/sessionStore';

/** Returns the function that marks a notification read and opens its screen in its mode. */
export function useOpenNotification(): (data: PushData) => void {
  const openLink = useLinkTo();
  const markReadMutation = useMarkNotificationReadMutation();

  return ({ notificationId, path, mode }) => {
    if (getSession()) {
      markReadMutation.mutate(notificationId);
      if (mode) updatePreferences({ mode });
    }
    openLink(`/${path}`);
  };
}
