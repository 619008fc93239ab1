import { countNights, type CalendarDate } from './calendarDates';
import { isRangeAvailable, type DateSelection } from './dateSelection';
import type { PriceUnit } from './pricing';
import { calculateEndDate, MAX_PERIOD_COUNTS, type Stay } from './stays';

/** A stay that is being chosen. A nightly one has no periodCount until its check-out is chosen. */
export type StaySelection = Partial<Stay>;

export function findCompleteStay({ startDate, periodCount }: StaySelection): Stay | undefined {
  return startDate && periodCount ? { startDate, periodCount } : undefined;
}

export function toDateSelection(selection: StaySelection, priceUnit: PriceUnit): DateSelection {
  const stay = findCompleteStay(selection);
  return { startDate: selection.startDate, endDate: stay && calculateEndDate(stay, priceUnit) };
}

/** A monthly or yearly stay takes only startDate, with one period. */
export function toStaySelection(
  { startDate, endDate }: DateSelection,
  priceUnit: PriceUnit
): StaySelection {
  if (priceUnit !== 'night') return { startDate, periodCount: 1 };
  if (!startDate || !endDate || endDate <= startDate) return { startDate };
  return {
    startDate,
    periodCount: Math.min(countNights({ startDate, endDate }), MAX_PERIOD_COUNTS.night),
  };
}

export function isStayAvailable(
  stay: Stay,
  priceUnit: PriceUnit,
  unavailableDates: CalendarDate[]
): boolean {
  const endDate = calculateEndDate(stay, priceUnit);
  return isRangeAvailable({ startDate: stay.startDate, endDate }, unavailableDates);
}

/** The longest available stay from startDate. Zero when one period does not fit. */
export function getMaxPeriodCount(
  startDate: CalendarDate,
  priceUnit: PriceUnit,
  unavailableDates: CalendarDate[]
): number {
  let periodCount = MAX_PERIOD_COUNTS[priceUnit];
  while (
    periodCount > 0 &&
    !isStayAvailable({ startDate, periodCount }, priceUnit, unavailableDates)
  ) {
    periodCount -= 1;
  }
  return periodCount;
}
