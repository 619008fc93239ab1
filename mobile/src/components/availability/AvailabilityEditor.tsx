import { useNavigation } from '@react-navigation/native';
import type { AvailabilityInput, CalendarDay } from '@zaure/domain/availability';
import { addToDate, type CalendarDate, type DateRange } from '@zaure/domain/calendarDates';
import { canSyncCalendar } from '@zaure/domain/calendarSync';
import { getCalendarDay, isDayOccupied, selectNight } from '@zaure/domain/ownerCalendar';
import { getLatestStartDate } from '@zaure/domain/stays';
import { useState, type ReactElement } from 'react';
import { useAvailabilitySubscription } from '../../api/availability';
import { useAvailabilityMutation, useOwnerCalendarQuery } from '../../api/ownerCalendar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { getToday } from '../../lib/clock';
import { useIsOnline } from '../../stores/connectionStore';
import type { DayDisplay } from '../calendar/DayCell';
import { getMonthStart, MonthCalendar } from '../calendar/MonthCalendar';
import { CalendarSyncRows } from '../calendarSync/CalendarSyncRows';
import { ScrollBody } from '../common/ScrollBody';
import { SectionFallback } from '../common/SectionFallback';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../common/Skeletons';
import { BookingSummaryList } from './BookingSummaryList';
import { CalendarLegend } from './CalendarLegend';
import { OccupiedDaySheet } from './OccupiedDaySheet';
import { getOwnerDayDisplay } from './ownerDayDisplay';
import { RangeActions } from './RangeActions';
import { SelectionModeControl, type SelectionMode } from './SelectionModeControl';

function CalendarDetailsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4">
      <SkeletonBlock className="h-16 rounded-field" />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

interface AvailabilityEditorProps {
  listingId: string;
  /** The first date of the visible month. Undefined shows the current month. */
  month: CalendarDate | undefined;
  onMonthChange(month: CalendarDate): void;
  /** Scrolls with the calendar. */
  header: ReactElement;
}

export function AvailabilityEditor({
  listingId,
  month = getMonthStart(getToday()),
  onMonthChange,
  header,
}: AvailabilityEditorProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = getToday();
  const [selection, setSelection] = useState<{ mode: SelectionMode; range?: DateRange }>({
    mode: 'day',
  });
  const [daySheet, setDaySheet] = useState({ isOpen: false, date: today });
  const calendarQuery = useOwnerCalendarQuery(listingId, {
    startDate: month,
    endDate: addToDate(month, 1, 'month'),
  });
  const availabilityMutation = useAvailabilityMutation(listingId);
  useAvailabilitySubscription(listingId);
  useRefetchOnFocus(calendarQuery);

  const calendar = calendarQuery.data;
  const selectedRange = isOnline ? selection.range : undefined;
  const closeDaySheet = (): void => setDaySheet({ ...daySheet, isOpen: false });

  function getDayDisplay(date: CalendarDate): DayDisplay {
    if (!calendar || date < today) return { variant: 'muted', isDisabled: true };
    const isDisabled = !isOnline && !isDayOccupied(getCalendarDay(calendar, date));
    return { ...getOwnerDayDisplay(calendar, date, today, selectedRange), isDisabled };
  }

  function toggleDay(day: CalendarDay): void {
    availabilityMutation.mutate({ dates: [day.date], isBlocked: !day.hasOwnerBlock });
    closeDaySheet();
  }

  function selectDay(day: CalendarDay): void {
    if (isOnline && selection.mode === 'range') {
      setSelection({ mode: 'range', range: selectNight(selectedRange, day.date) });
    } else if (isDayOccupied(day)) {
      setDaySheet({ isOpen: true, date: day.date });
    } else {
      toggleDay(day);
    }
  }

  function changeRange(change: AvailabilityInput): void {
    availabilityMutation.mutate(change);
    setSelection({ mode: 'range' });
  }

  function openBooking(bookingId: string): void {
    closeDaySheet();
    navigation.navigate('Booking', { bookingId });
  }

  return (
    <ScrollBody
      onRefresh={calendarQuery.refetch}
      footer={
        selectedRange && (
          <RangeActions listingId={listingId} range={selectedRange} onChange={changeRange} />
        )
      }>
      {header}
      <MonthCalendar
        month={month}
        onMonthChange={onMonthChange}
        minDate={today}
        maxDate={getLatestStartDate(today)}
        getDayDisplay={getDayDisplay}
        onDayPress={(date) => calendar && selectDay(getCalendarDay(calendar, date))}
      />
      {calendar ? (
        <>
          <CalendarLegend calendar={calendar} />
          <SelectionModeControl mode={selection.mode} onChange={(mode) => setSelection({ mode })} />
          <BookingSummaryList
            bookings={calendar.bookings.filter((booking) => booking.endDate >= today)}
            onOpenBooking={openBooking}
          />
          {canSyncCalendar(calendar) && <CalendarSyncRows listingId={listingId} />}
          <OccupiedDaySheet
            {...daySheet}
            listingId={listingId}
            calendar={calendar}
            onClose={closeDaySheet}
            onToggleDay={toggleDay}
            onOpenBooking={openBooking}
          />
        </>
      ) : (
        <SectionFallback
          query={calendarQuery}
          subject="This month"
          skeleton={<CalendarDetailsSkeleton />}
        />
      )}
    </ScrollBody>
  );
}
