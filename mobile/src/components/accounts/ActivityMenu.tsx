import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadNotificationCount } from '../../api/notifications';
import { useActiveMode } from '../../stores/preferencesStore';
import { CountBadge } from '../common/CountBadge';
import { Menu, MenuRow } from '../common/Menu';

const ROWS_BY_MODE = {
  tenant: [
    { icon: 'eye-outline', title: 'Inspections', routeName: 'Inspections' },
    { icon: 'megaphone-outline', title: 'My rental requests', routeName: 'TenantRentalRequests' },
    { icon: 'bookmark-outline', title: 'Saved searches', routeName: 'SavedSearches' },
    { icon: 'card-outline', title: 'Payments', routeName: 'Transactions' },
  ],
  owner: [
    { icon: 'eye-outline', title: 'Inspections', routeName: 'Inspections' },
    { icon: 'megaphone-outline', title: 'Rental requests', routeName: 'OpenRentalRequests' },
    { icon: 'stats-chart-outline', title: 'Earnings', routeName: 'Earnings' },
    { icon: 'business-outline', title: 'Bank account', routeName: 'PayoutAccount' },
    { icon: 'star-outline', title: 'Reviews', routeName: 'OwnerReviews' },
    { icon: 'card-outline', title: 'Payments', routeName: 'Transactions' },
  ],
  admin: [],
} as const;

/** The signed-in user's own records, for the active mode. */
export function ActivityMenu(): ReactElement {
  const navigation = useNavigation();
  const mode = useActiveMode();
  const unreadCount = useUnreadNotificationCount();

  return (
    <Menu>
      {ROWS_BY_MODE[mode].map(({ icon, title, routeName }) => (
        <MenuRow
          key={routeName}
          icon={icon}
          title={title}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      <MenuRow
        icon="notifications-outline"
        title="Notifications"
        trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
        onPress={() => navigation.navigate('Notifications')}
      />
    </Menu>
  );
}
