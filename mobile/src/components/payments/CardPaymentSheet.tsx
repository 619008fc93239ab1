import type { Booking } from '@zaure/domain/bookings';
import type { Payment } from '@zaure/domain/payments';
import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EmbeddedPage } from '../common/EmbeddedPage';
import { ScreenFooter } from '../common/ScreenFooter';
import { Sheet } from '../common/Sheet';
import { ChangeMethodButton } from './ChangeMethodButton';
import { HoldCountdown } from './HoldCountdown';
import { UnknownOutcome } from './UnknownOutcome';

interface CardPaymentSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  booking: Booking;
  payment: Payment;
  checkoutUrl: string;
  /** Covers the page and keeps it mounted, so one timed-out poll does not discard its input. */
  isChecking: boolean;
}

/** The provider's card page, in a sheet that leaves scrolling to the page. */
export function CardPaymentSheet({
  booking,
  payment,
  checkoutUrl,
  isChecking,
  ...sheetProps
}: CardPaymentSheetProps): ReactElement {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // The iOS web view avoids the keyboard itself. On Android a taller footer shortens the page.
  const minFooterHeight = Platform.OS === 'android' ? keyboardHeight : 0;

  return (
    <Sheet {...sheetProps} isFullHeight isScrollable={false}>
      {/* Without collapsable={false}, a change of aria-hidden would reparent the web view. */}
      <View aria-hidden={isChecking} collapsable={false} className="flex-1">
        <View className="-mt-3 items-start border-b border-border px-6 pb-3">
          {!isChecking && <HoldCountdown booking={booking} />}
        </View>
        <EmbeddedPage url={checkoutUrl} title="Card payment" />
        <View style={{ minHeight: minFooterHeight }}>
          <ScreenFooter>
            <ChangeMethodButton payment={payment} />
          </ScreenFooter>
        </View>
      </View>
      {isChecking && (
        <View className="absolute inset-0 bg-surface">
          <ScrollView contentContainerClassName="grow justify-center gap-4 px-6 pb-16">
            <UnknownOutcome />
          </ScrollView>
        </View>
      )}
    </Sheet>
  );
}
