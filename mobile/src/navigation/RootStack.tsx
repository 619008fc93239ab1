import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashBoundary } from '../components/errors/CrashBoundary';
import { IntroductionLayout } from '../components/introduction/IntroductionLayout';
import { UnknownLinkScreen } from '../screens/errors/UnknownLinkScreen';
import { ModeTabs } from './ModeTabs';
import { RootLayout } from './RootLayout';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { ADMIN_ROUTES } from './routes/adminRoutes';
import { BOOKING_ROUTES } from './routes/bookingRoutes';
import { CALENDAR_ROUTES } from './routes/calendarRoutes';
import { EDITOR_ROUTES } from './routes/editorRoutes';
import { INSPECTION_ROUTES } from './routes/inspectionRoutes';
import { LISTING_ROUTES } from './routes/listingRoutes';
import { MESSAGE_ROUTES } from './routes/messageRoutes';
import { NOTIFICATION_ROUTES } from './routes/notificationRoutes';
import { PAYOUT_ROUTES } from './routes/payoutRoutes';
import { PRIVACY_ROUTES } from './routes/privacyRoutes';
import { RENTAL_REQUEST_ROUTES } from './routes/rentalRequestRoutes';
import { REVIEW_ROUTES } from './routes/reviewRoutes';
import { SEARCH_ROUTES } from './routes/searchRoutes';
import { SUPPORT_ROUTES } from './routes/supportRoutes';

export const RootStack = createStackNavigator({
  // CrashBoundary is inside the navigator, because a remounted one would reopen the launch link.
  layout: ({ children }) => (
    <CrashBoundary>
      <RootLayout>{children}</RootLayout>
    </CrashBoundary>
  ),
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs: {
      screen: ModeTabs,
      layout: ({ children }) => <IntroductionLayout>{children}</IntroductionLayout>,
    },
    ...ACCOUNT_ROUTES,
    ...ADMIN_ROUTES,
    ...BOOKING_ROUTES,
    ...CALENDAR_ROUTES,
    ...EDITOR_ROUTES,
    ...INSPECTION_ROUTES,
    ...LISTING_ROUTES,
    ...MESSAGE_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...PAYOUT_ROUTES,
    ...PRIVACY_ROUTES,
    ...RENTAL_REQUEST_ROUTES,
    ...REVIEW_ROUTES,
    ...SEARCH_ROUTES,
    ...SUPPORT_ROUTES,
    UnknownLink: { screen: UnknownLinkScreen, linking: '*' },
  },
}).with(function RootNavigator({ Navigator }) {
  // Unlike Reanimated, the stack's transitions do not follow the system setting by themselves.
  return <Navigator screenOptions={useReducedMotion() ? { animation: 'none' } : {}} />;
});

// Types useNavigation() from the StaticScreenProps of each screen above.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
type RootStackType = typeof RootStack;
