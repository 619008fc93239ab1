import { createStackNavigator } from '@react-navigation/stack';
import { IntroductionLayout } from '../components/introduction/IntroductionLayout';
import { ModeTabs } from './ModeTabs';
import { RootLayout } from './RootLayout';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { BOOKING_ROUTES } from './routes/bookingRoutes';
import { EDITOR_ROUTES } from './routes/editorRoutes';
import { LISTING_ROUTES } from './routes/listingRoutes';
import { MESSAGE_ROUTES } from './routes/messageRoutes';
import { NOTIFICATION_ROUTES } from './routes/notificationRoutes';
import { PAYOUT_ROUTES } from './routes/payoutRoutes';
import { RENTAL_REQUEST_ROUTES } from './routes/rentalRequestRoutes';
import { REVIEW_ROUTES } from './routes/reviewRoutes';
import { SEARCH_ROUTES } from './routes/searchRoutes';
import { SUPPORT_ROUTES } from './routes/supportRoutes';
import { VERIFICATION_ROUTES } from './routes/verificationRoutes';

export const RootStack = createStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs: {
      screen: ModeTabs,
      layout: ({ children }) => <IntroductionLayout>{children}</IntroductionLayout>,
    },
    ...ACCOUNT_ROUTES,
    ...BOOKING_ROUTES,
    ...EDITOR_ROUTES,
    ...LISTING_ROUTES,
    ...MESSAGE_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...PAYOUT_ROUTES,
    ...RENTAL_REQUEST_ROUTES,
    ...REVIEW_ROUTES,
    ...SEARCH_ROUTES,
    ...SUPPORT_ROUTES,
    ...VERIFICATION_ROUTES,
  },
});

// Types useNavigation() from the StaticScreenProps of each screen above.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
type RootStackType = typeof RootStack;
