import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useUnreadMessageCount } from '../api/conversations';
import { GradientIcon, Icon, type IconName } from '../components/common/Icon';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { AccountLookupScreen } from '../screens/admin/AccountLookupScreen';
import { OwnerBookingsScreen } from '../screens/bookings/OwnerBookingsScreen';
import { TenantBookingsScreen } from '../screens/bookings/TenantBookingsScreen';
import { OwnerDashboardScreen } from '../screens/dashboard/OwnerDashboardScreen';
import { InboxScreen } from '../screens/messages/InboxScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { OwnerListingsScreen } from '../screens/ownerListings/OwnerListingsScreen';
import { HomeScreen } from '../screens/search/HomeScreen';
import { TicketQueueScreen } from '../screens/support/TicketQueueScreen';
import { VerificationQueueScreen } from '../screens/verification/VerificationQueueScreen';
import { WishlistScreen } from '../screens/wishlist/WishlistScreen';
import { useActiveMode, type AppMode } from '../stores/preferencesStore';
import { TabBar } from './TabBar';

interface TabDefinition {
  title: string;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS = {
  Search: {
    title: 'Search',
    component: HomeScreen,
    icon: 'search-outline',
    selectedIcon: 'search',
  },
  Wishlist: {
    title: 'Wishlist',
    component: WishlistScreen,
    icon: 'heart-outline',
    selectedIcon: 'heart',
  },
  TenantBookings: {
    title: 'Bookings',
    component: TenantBookingsScreen,
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  Dashboard: {
    title: 'Dashboard',
    component: OwnerDashboardScreen,
    icon: 'grid-outline',
    selectedIcon: 'grid',
  },
  OwnerListings: {
    title: 'Listings',
    component: OwnerListingsScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
  },
  OwnerBookings: {
    title: 'Bookings',
    component: OwnerBookingsScreen,
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  VerificationQueue: {
    title: 'Verify',
    component: VerificationQueueScreen,
    icon: 'shield-checkmark-outline',
    selectedIcon: 'shield-checkmark',
  },
  TicketQueue: {
    title: 'Tickets',
    component: TicketQueueScreen,
    icon: 'help-buoy-outline',
    selectedIcon: 'help-buoy',
  },
  ModerationQueue: {
    title: 'Moderation',
    component: ModerationQueueScreen,
    icon: 'flag-outline',
    selectedIcon: 'flag',
  },
  AccountLookup: {
    title: 'Accounts',
    component: AccountLookupScreen,
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  Inbox: {
    title: 'Inbox',
    component: InboxScreen,
    icon: 'chatbox-outline',
    selectedIcon: 'chatbox',
  },
  Account: {
    title: 'Profile',
    component: AccountScreen,
    icon: 'person-outline',
    selectedIcon: 'person',
  },
} satisfies Record<string, TabDefinition>;

type TabName = keyof typeof TABS;
type TabParamList = Record<TabName, undefined>;

const TAB_NAMES_BY_MODE: Record<AppMode, TabName[]> = {
  tenant: ['Search', 'Wishlist', 'TenantBookings', 'Inbox', 'Account'],
  owner: ['Dashboard', 'OwnerListings', 'OwnerBookings', 'Inbox', 'Account'],
  admin: ['VerificationQueue', 'TicketQueue', 'ModerationQueue', 'AccountLookup', 'Account'],
};

const Tab = createBottomTabNavigator<TabParamList>();

// The props type declares the route's params to RootStack; the tab navigator reads them itself.
export function ModeTabs(
  _props: StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>
): ReactElement {
  const mode = useActiveMode();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TAB_NAMES_BY_MODE[mode].map((name) => {
        const { title, component, icon, selectedIcon } = TABS[name];
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarBadge: name === 'Inbox' ? unreadMessageCount : undefined,
              tabBarIcon: ({ focused, size }) =>
                focused ? (
                  <GradientIcon name={selectedIcon} size={size} />
                ) : (
                  <Icon name={icon} size={size} color="textMuted" />
                ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
