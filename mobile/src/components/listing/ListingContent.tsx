import { useNavigation } from '@react-navigation/native';
import type { DateSelection } from '@zaure/domain/dateSelection';
import type { Listing } from '@zaure/domain/listings';
import type { Stay } from '@zaure/domain/stays';
import { toStaySelection } from '@zaure/domain/staySelection';
import { useState, type ReactElement } from 'react';
import { useStayChoice, type StayChoice } from '../../hooks/useStayChoice';
import { BookingTerms } from '../checkout/BookingTerms';
import { PriceBreakdown } from '../checkout/PriceBreakdown';
import { StayPicker } from '../checkout/StayPicker';
import { StaySheet } from '../checkout/StaySheet';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { ScreenFooter } from '../common/ScreenFooter';
import { Section } from '../common/Section';
import { TextButton } from '../common/TextButton';
import { ListingInspectionCard } from '../inspections/ListingInspectionCard';
import { OwnerRow } from '../listings/OwnerRow';
import { LivingConditionsSection } from '../livingConditions/LivingConditionsSection';
import { ReportButton } from '../moderation/ReportButton';
import { ListingReviewsSection } from '../reviews/ListingReviewsSection';
import { AmenitiesSection } from './AmenitiesSection';
import { DescriptionSection } from './DescriptionSection';
import { ListingFooter } from './ListingFooter';
import { ListingHeadline } from './ListingHeadline';
import { ListingLayout } from './ListingLayout';
import { LocationSection } from './LocationSection';

interface ListingContentProps {
  listing: Listing;
  initialDates: DateSelection;
  guestCount?: number;
}

function StaySections({ listing, choice }: { listing: Listing; choice: StayChoice }): ReactElement {
  const clearButton = (
    <TextButton
      label="Clear dates"
      onPress={() => choice.setSelection(toStaySelection({}, listing.priceUnit))}
      className="-my-3"
    />
  );

  return (
    <>
      <Section title="Availability" action={choice.selection.startDate ? clearButton : undefined}>
        <StayPicker choice={choice} />
      </Section>
      <Divider />
      <Section title="What you pay">
        <PriceBreakdown
          rate={listing}
          periodCount={choice.stay?.periodCount ?? listing.minPeriodCount}
        />
        <Notice
          tone="success"
          message="No agency, legal or inspection fee. Nothing is added after checkout."
        />
      </Section>
      <Divider />
    </>
  );
}

export function ListingContent({
  listing,
  initialDates,
  guestCount,
}: ListingContentProps): ReactElement {
  const navigation = useNavigation();
  const choice = useStayChoice(listing, toStaySelection(initialDates, listing.priceUnit));
  const [isStaySheetOpen, setIsStaySheetOpen] = useState(false);
  const { owner } = listing;

  function openCheckout(stay: Stay): void {
    navigation.navigate('Checkout', { listingId: listing.id, stay, guestCount });
  }

  function handleBook(): void {
    if (choice.stay) openCheckout(choice.stay);
    else setIsStaySheetOpen(true);
  }

  return (
    <>
      <ListingLayout listing={listing}>
        <ListingHeadline listing={listing} />
        <OwnerRow owner={owner} />
        <ListingInspectionCard listing={listing} />
        <Divider />
        <LivingConditionsSection listing={listing} />
        <BookingTerms listing={listing} startDate={choice.stay?.startDate} />
        <Divider />
        <DescriptionSection description={listing.description} />
        <Divider />
        <AmenitiesSection listing={listing} />
        <Divider />
        {listing.status === 'verified' && <StaySections listing={listing} choice={choice} />}
        <LocationSection listing={listing} />
        <Divider />
        <ListingReviewsSection listing={listing} />
        <ReportButton target={{ type: 'listing', id: listing.id }} authorId={listing.owner.id} />
      </ListingLayout>
      <ScreenFooter>
        <ListingFooter listing={listing} choice={choice} onBook={handleBook} />
      </ScreenFooter>
      <StaySheet
        isOpen={isStaySheetOpen}
        onClose={() => setIsStaySheetOpen(false)}
        choice={choice}
        confirmLabel="Continue"
        onConfirm={openCheckout}
      />
    </>
  );
}
