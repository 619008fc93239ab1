import { getLagosDate } from '@zaure/domain/calendarDates';
import type { Location } from '@zaure/domain/locations';
import {
  MAX_UNANSWERED_COUNT,
  RENTAL_REQUEST_LIFETIME_DAYS,
  type RentalDemand,
  type RentalRequest,
} from '@zaure/domain/rentalRequests';
import { formatCount } from '@zaure/domain/text';
import { countDaysSince, countDaysUntil, formatDay, formatElapsedTime } from '../../lib/timeFormat';
import type { BadgeProps } from '../common/Badge';
import { FURNISHING_LABELS, LISTING_TYPE_DISPLAY } from '../listings/listingLabels';

/** "Apartment in Lekki". */
export function formatRequestTitle({ type, location }: RentalRequest): string {
  return `${LISTING_TYPE_DISPLAY[type].label} in ${location.name}`;
}

/** "Apartment, furnished", or "Apartment" when any furnishing will do. */
export function formatRequestedProperty({ type, furnishing }: RentalRequest): string {
  const { label } = LISTING_TYPE_DISPLAY[type];
  return furnishing === 'any' ? label : `${label}, ${FURNISHING_LABELS[furnishing].toLowerCase()}`;
}

/** "Lekki, Eti-Osa · near Admiralty Way". */
export function formatRequestedArea({ location, locationText }: RentalRequest): string {
  const { name, kind, lga, state } = location;
  const parentName = kind === 'neighbourhood' && lga !== name ? lga : state;
  const areaText = kind === 'city' || parentName === name ? name : `${name}, ${parentName}`;
  return locationText ? `${areaText} · ${locationText}` : areaText;
}

/** "4 days ago", since a date would be mistaken for the move-in date beside it. */
export function formatPostingTime(instant: string): string {
  const dayCount = countDaysSince(instant);
  if (dayCount < 2 || dayCount > RENTAL_REQUEST_LIFETIME_DAYS) return formatElapsedTime(instant);
  return `${dayCount} days ago`;
}

export function getRentalRequestBadge({
  status,
  closesAt,
  takedownReason,
}: RentalRequest): BadgeProps {
  if (takedownReason) return { tone: 'danger', label: 'Removed' };
  if (status === 'closed') {
    return { tone: 'neutral', label: `Closed ${formatDay(closesAt)}` };
  }
  const dayCount = countDaysUntil(getLagosDate(closesAt));
  if (dayCount < 1) return { tone: 'warning', label: 'Closes today' };
  return { tone: 'success', label: `Open · ${formatCount(dayCount, 'day')} left` };
}

/** The LGAs that have unanswered requests, the one with the most first. */
export function listLgasInDemand({ lgas }: RentalDemand): Location[] {
  return lgas
    .filter((lga) => lga.unansweredCount > 0)
    .sort((first, second) => second.unansweredCount - first.unansweredCount)
    .map((lga) => lga.location);
}

/** "9 new in Eti-Osa and Ikeja". demand.unansweredCount must be positive. */
export function formatDemand(demand: RentalDemand): string {
  const { unansweredCount } = demand;
  const countText = `${unansweredCount}${unansweredCount >= MAX_UNANSWERED_COUNT ? '+' : ''}`;
  const names = listLgasInDemand(demand).map(({ name }) => name);
  const areaText = names.length > 2 ? `${names[0]}, ${names[1]} and more` : names.join(' and ');
  return `${countText} new in ${areaText}`;
}
