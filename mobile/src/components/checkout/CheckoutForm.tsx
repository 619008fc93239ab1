import { StackActions, useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import { formatNaira } from '@zaure/domain/money';
import { calculatePrice } from '@zaure/domain/pricing';
import { findStayError, type Stay } from '@zaure/domain/stays';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCreateBookingMutation } from '../../api/bookings';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useStayChoice } from '../../hooks/useStayChoice';
import { getToday } from '../../lib/clock';
import { getErrorMessage, hasErrorCode } from '../../lib/errors';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollBody } from '../common/ScrollBody';
import { StepperRow } from '../common/StepperRow';
import { SubmitButton } from '../common/SubmitButton';
import { TextButton } from '../common/TextButton';
import { ListingRow } from '../listings/ListingRow';
import { RatingLabel } from '../listings/RatingLabel';
import { BookingTerms } from './BookingTerms';
import { PriceBreakdown } from './PriceBreakdown';
import { formatStayDates, formatStayDetails } from './stayLabels';
import { StaySheet } from './StaySheet';

interface CheckoutFormProps {
  listing: Listing;
  initialStay: Stay;
  initialGuestCount: number;
}

export function CheckoutForm({
  listing,
  initialStay,
  initialGuestCount,
}: CheckoutFormProps): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const createMutation = useCreateBookingMutation();
  const [stay, setStay] = useState(initialStay);
  const [guestCount, setGuestCount] = useState(Math.min(initialGuestCount, listing.maxGuests));
  const [isStaySheetOpen, setIsStaySheetOpen] = useState(false);
  const stayChoice = useStayChoice(listing, initialStay);
  const { totalKobo } = calculatePrice(listing.priceKobo, stay.periodCount);
  const { error } = createMutation;
  // The owner can raise minPeriodCount while this screen is open.
  const stayError = findStayError(stay, listing, getToday());
  const errorMessage = error ? getErrorMessage(error) : stayError?.message;

  function openStaySheet(): void {
    stayChoice.setSelection(stay);
    setIsStaySheetOpen(true);
  }

  function changeStay(nextStay: Stay): void {
    setStay(nextStay);
    createMutation.reset();
  }

  function createBooking(): void {
    createMutation.mutate(
      { listingId: listing.id, ...stay, guestCount, expectedTotalKobo: totalKobo },
      // An unpaid booking opens with its payment sheet.
      {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('Booking', { bookingId: id })),
      }
    );
  }

  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {stayError || hasErrorCode(error, 'date_conflict') ? (
        <PillButton icon="calendar-outline" label="Choose other dates" onPress={openStaySheet} />
      ) : (
        <SubmitButton
          icon="lock-closed"
          label={`Pay ${formatNaira(totalKobo)}`}
          offlineAction="pay"
          isLoading={createMutation.isPending}
          onPress={() => runSignedIn(createBooking)}
        />
      )}
    </>
  );

  return (
    <>
      <ScrollBody footer={footer}>
        <ListingRow listing={listing} isLarge>
          <View className="items-start">
            <RatingLabel listing={listing} isCountShown />
          </View>
        </ListingRow>
        <Menu>
          <ListRow
            title={formatStayDates(stay, listing.priceUnit)}
            subtitle={formatStayDetails(stay, listing.priceUnit)}
            trailing={
              <TextButton
                label="Change"
                accessibilityLabel="Change dates"
                onPress={openStaySheet}
              />
            }
            className="py-3.5"
          />
          <View className="py-3.5">
            <StepperRow
              title="Guests"
              subtitle={`Up to ${listing.maxGuests}`}
              value={guestCount}
              min={1}
              max={listing.maxGuests}
              onChange={setGuestCount}
            />
          </View>
        </Menu>
        <Card className="p-4">
          <PriceBreakdown rate={listing} periodCount={stay.periodCount} />
        </Card>
        <BookingTerms listing={listing} startDate={stay.startDate} />
      </ScrollBody>
      <StaySheet
        isOpen={isStaySheetOpen}
        onClose={() => setIsStaySheetOpen(false)}
        choice={stayChoice}
        confirmLabel="Save dates"
        onConfirm={changeStay}
      />
    </>
  );
}
