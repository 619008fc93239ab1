import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { PushPreferencesScreen } from '../../screens/notifications/PushPreferencesScreen';

export const NOTIFICATION_ROUTES = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  PushPreferences: { screen: PushPreferencesScreen, linking: 'notifications/settings' },
};
