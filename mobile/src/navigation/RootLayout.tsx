import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useInspectionSubscription } from '../api/inspections';
import { useMessageSubscription } from '../api/messages';
import { useNotificationSubscription } from '../api/notifications';
import { useOutboxDelivery } from '../api/outboxDelivery';
import { usePhotoUploadQueue } from '../api/photoUploadQueue';
import { useCurrentUserSync } from '../api/profile';
import { useSessionRevocation } from '../api/signOut';
import { useSupportContactQuery } from '../api/tickets';
import { ModeTransition } from '../components/accounts/ModeTransition';
import { AccessibilityLayer } from '../components/common/AccessibilityLayer';
import { PushOfferSheet } from '../components/notifications/PushOfferSheet';
import { usePaymentResumption } from '../hooks/usePaymentResumption';
import { usePushNotifications } from '../hooks/usePushNotifications';

/** Wraps the root stack, inside the navigation container, so sheets and listeners can navigate. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  useCurrentUserSync();
  useSessionRevocation();
  useNotificationSubscription();
  useMessageSubscription();
  useInspectionSubscription();
  useOutboxDelivery();
  usePhotoUploadQueue();
  usePushNotifications();
  usePaymentResumption();
  useSupportContactQuery();

  return (
    <BottomSheetModalProvider>
      <AccessibilityLayer className="flex-1">{children}</AccessibilityLayer>
      <PushOfferSheet />
      <ModeTransition />
    </BottomSheetModalProvider>
  );
}
