import type { AvailabilityInput } from '@zaure/domain/availability';
import {
  addToDate,
  countNights,
  formatDate,
  formatDateRange,
  type DateRange,
} from '@zaure/domain/calendarDates';
import { groupChangeableDates } from '@zaure/domain/ownerCalendar';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnerCalendarQuery } from '../../api/ownerCalendar';
import { AppText } from '../common/AppText';
import { ErrorNotice } from '../common/Notice';
import { PillButton } from '../common/PillButton';

interface RangeActionsProps {
  listingId: string;
  range: DateRange;
  onChange(change: AvailabilityInput): void;
}

/** "12 – 14 Mar · 3 nights". Unlike a stay, the text ends on the last night. */
function formatNights(range: DateRange): string {
  const nightCount = countNights(range);
  const datesText =
    nightCount === 1
      ? formatDate(range.startDate, 'D MMM')
      : formatDateRange({ ...range, endDate: addToDate(range.endDate, -1, 'day') });
  return `${datesText} · ${formatCount(nightCount, 'night')}`;
}

export function RangeActions({ listingId, range, onChange }: RangeActionsProps): ReactElement {
  // The range can extend beyond the visible month, so it has its own query.
  const { data: calendar, error } = useOwnerCalendarQuery(listingId, range);
  const { availableDates = [], blockedDates = [] } = calendar
    ? groupChangeableDates(calendar, range)
    : {};
  const takenNightCount = countNights(range) - availableDates.length - blockedDates.length;

  return (
    <>
      <View aria-live="polite" className="items-center">
        <AppText weight="bold">{formatNights(range)}</AppText>
        {calendar && takenNightCount > 0 && (
          <AppText variant="small" color="textMuted">
            {formatCount(takenNightCount, 'booked night')} will not change
          </AppText>
        )}
      </View>
      {error && <ErrorNotice error={error} />}
      <View className="flex-row gap-3">
        <PillButton
          variant="tint"
          label="Unblock"
          className="flex-1"
          isDisabled={blockedDates.length === 0}
          onPress={() => onChange({ dates: blockedDates, isBlocked: false })}
        />
        <PillButton
          label="Block"
          className="flex-1"
          isDisabled={availableDates.length === 0}
          onPress={() => onChange({ dates: availableDates, isBlocked: true })}
        />
      </View>
    </>
  );
}
