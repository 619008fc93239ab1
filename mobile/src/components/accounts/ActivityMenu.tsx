import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadNotificationCount } from '../../api/notifications';
import { useActiveMode } from '../../stores/preferencesStore';
import { CountBadge } from '../common/CountBadge';
import { Menu, MenuRow } from '../common/Menu';

/** The signed-in user's own records, for the active mode. */
export function ActivityMenu(): ReactElement {
  const navigation = useNavigation();
  const mode = useActiveMode();
  const unreadCount = useUnreadNotificationCount();

  return (
    <Menu>
      {mode !== 'admin' && (
        <MenuRow
          icon="eye-outline"
          title="Inspections"
          onPress={() => navigation.navigate('Inspections')}
        />
      )}
      {mode === 'tenant' && (
        <MenuRow
          icon="megaphone-outline"
          title="My rental requests"
          onPress={() => navigation.navigate('TenantRentalRequests')}
        />
      )}
      {mode === 'owner' && (
        <MenuRow
          icon="megaphone-outline"
          title="Rental requests"
          onPress={() => navigation.navigate('OpenRentalRequests')}
        />
      )}
      {mode === 'tenant' && (
        <MenuRow
          icon="bookmark-outline"
          title="Saved searches"
          onPress={() => navigation.navigate('SavedSearches')}
        />
      )}
      {mode === 'owner' && (
        <MenuRow
          icon="stats-chart-outline"
          title="Earnings"
          onPress={() => navigation.navigate('Earnings')}
        />
      )}
      {mode === 'owner' && (
        <MenuRow
          icon="business-outline"
          title="Bank account"
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      )}
      {mode === 'owner' && (
        <MenuRow
          icon="star-outline"
          title="Reviews"
          onPress={() => navigation.navigate('OwnerReviews')}
        />
      )}
      {mode !== 'admin' && (
        <MenuRow
          icon="card-outline"
          title="Payments"
          onPress={() => navigation.navigate('Transactions')}
        />
      )}
      <MenuRow
        icon="notifications-outline"
        title="Notifications"
        trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
        onPress={() => navigation.navigate('Notifications')}
      />
    </Menu>
  );
}
