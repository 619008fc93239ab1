import { OWNER_RESPONSE_HOURS, requiresOwnerApproval } from '@zaure/domain/bookings';
import type { CalendarDate } from '@zaure/domain/calendarDates';
import type { Listing } from '@zaure/domain/listings';
import { getFirstName } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { preventBreaks } from '../../lib/noBreakText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { CancellationPolicyRow } from './CancellationPolicyRow';
import { getStayEventLabels } from './stayLabels';

const RESPONSE_TIME_TEXT = preventBreaks(`${OWNER_RESPONSE_HOURS} hours`);

interface BookingTermsProps {
  listing: Listing;
  startDate?: CalendarDate;
}

/** How a booking of this listing is confirmed, cancelled and paid out. */
export function BookingTerms({ listing, startDate }: BookingTermsProps): ReactElement {
  const ownerName = getFirstName(listing.owner.displayName);
  const startLabel = preventBreaks(getStayEventLabels(listing.priceUnit).start.toLowerCase());

  return (
    <View className="gap-4">
      <CancellationPolicyRow policy={listing.cancellationPolicy} startDate={startDate} />
      {requiresOwnerApproval(listing.type) && (
        <ListRow
          title={`${ownerName} answers within ${RESPONSE_TIME_TEXT}`}
          subtitle="Full refund if declined or not answered."
          leading={<IconCircle icon="time-outline" tone="warning" />}
        />
      )}
      <ListRow
        title="Your money is protected"
        subtitle={`${ownerName} is paid a day after you ${startLabel}.`}
        leading={<IconCircle icon="shield-checkmark-outline" />}
      />
    </View>
  );
}
