import { formatDate } from '@zaure/domain/calendarDates';
import type { ListingSummary } from '@zaure/domain/listings';
import type { StayRules } from '@zaure/domain/stays';
import { formatCount } from '@zaure/domain/text';
import { getToday } from '../../lib/clock';

/** "3 nights minimum". Undefined when one period can be booked. */
export function findMinimumStayLabel({ priceUnit, minPeriodCount }: StayRules): string | undefined {
  return minPeriodCount > 1 ? `${formatCount(minPeriodCount, priceUnit)} minimum` : undefined;
}

export function findAvailableFromLabel({
  availableFromDate,
}: Pick<ListingSummary, 'availableFromDate'>): string | undefined {
  // A cached listing can be older than its availableFromDate.
  if (!availableFromDate || availableFromDate <= getToday()) return undefined;
  return `Available from ${formatDate(availableFromDate, 'D MMM YYYY')}`;
}
