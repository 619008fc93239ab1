import type { CalendarDay, OwnerCalendar } from '@zaure/domain/availability';
import { HOLD_DURATION_MINUTES } from '@zaure/domain/bookings';
import { formatDate, type CalendarDate } from '@zaure/domain/calendarDates';
import { countVacantRooms, getCalendarDay, listNightBookings } from '@zaure/domain/ownerCalendar';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { ExternalBlockNotice } from '../calendarSync/ExternalBlockNotice';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { BookingSummaryList } from './BookingSummaryList';

interface OccupiedDaySheetProps {
  isOpen: boolean;
  onClose(): void;
  listingId: string;
  calendar: OwnerCalendar;
  date: CalendarDate;
  onToggleDay(day: CalendarDay): void;
  onOpenBooking(bookingId: string): void;
}

/** Shows who takes the rooms on one night, and lets a hotel block the rooms that are left. */
export function OccupiedDaySheet({
  listingId,
  calendar,
  date,
  onToggleDay,
  onOpenBooking,
  ...sheetProps
}: OccupiedDaySheetProps): ReactElement {
  const day = getCalendarDay(calendar, date);
  const vacantRoomCount = countVacantRooms(calendar, day);
  const toggleVerb = day.hasOwnerBlock ? 'Unblock' : 'Block';
  const toggleTarget =
    calendar.roomCount === 1 ? 'on Zaure' : formatCount(vacantRoomCount, 'free room');

  return (
    <Sheet {...sheetProps} title={formatDate(date, 'dddd D MMMM')}>
      {calendar.roomCount > 1 && (
        <AppText color="textMuted">
          {day.bookedRoomCount} of {calendar.roomCount} rooms booked
        </AppText>
      )}
      <BookingSummaryList
        bookings={listNightBookings(calendar, date)}
        onOpenBooking={onOpenBooking}
      />
      {day.heldRoomCount > 0 && (
        <Notice
          icon="time-outline"
          message={`A tenant is paying for this night. It is released if they do not pay within ${HOLD_DURATION_MINUTES} minutes.`}
        />
      )}
      {day.hasExternalBlock && <ExternalBlockNotice listingId={listingId} date={date} />}
      {(day.hasOwnerBlock || day.availableRoomCount > 0) && (
        <SubmitButton
          variant="secondary"
          label={`${toggleVerb} ${toggleTarget}`}
          offlineAction="change your calendar"
          className="pt-2"
          onPress={() => onToggleDay(day)}
        />
      )}
    </Sheet>
  );
}
