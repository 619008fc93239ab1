import { addToDate, type CalendarDate, type DateRange } from './calendarDates';
import { isRangeAvailable, type DateSelection } from './dateSelection';
import { calculateEndDate, type StayRules } from './stays';
import type { StaySelection } from './staySelection';

/**
 * The first date after `today` on which the minimum stay fits, or undefined when it fits from
 * `today`. blockedRanges must be in ascending order and must not overlap.
 */
export function findAvailableFromDate(
  { priceUnit, minPeriodCount }: StayRules,
  blockedRanges: DateRange[],
  today: CalendarDate
): CalendarDate | undefined {
  let startDate = today;
  for (const blockedRange of blockedRanges.filter(({ endDate }) => endDate > today)) {
    const endDate = calculateEndDate({ startDate, periodCount: minPeriodCount }, priceUnit);
    if (endDate <= blockedRange.startDate) break;
    startDate = blockedRange.endDate;
  }
  return startDate > today ? startDate : undefined;
}

/** Below minPeriodCount, a nightly selection loses its check-out and any other is extended. */
export function applyMinimumStay(
  selection: StaySelection,
  { priceUnit, minPeriodCount }: StayRules
): StaySelection {
  const { startDate, periodCount = 0 } = selection;
  if (periodCount >= minPeriodCount) return selection;
  return priceUnit === 'night' ? { startDate } : { startDate, periodCount: minPeriodCount };
}

/** False for a range of fewer than minNightCount nights, or a start date with fewer available. */
export function canMeetMinimumStay(
  { startDate, endDate }: DateSelection,
  minNightCount: number,
  unavailableDates: CalendarDate[]
): boolean {
  if (startDate === undefined) return true;
  const earliestEndDate = addToDate(startDate, minNightCount, 'day');
  if (endDate !== undefined) return endDate >= earliestEndDate;
  return isRangeAvailable({ startDate, endDate: earliestEndDate }, unavailableDates);
}
