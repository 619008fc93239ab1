import { countNights, formatLagosTime, getLagosDate } from '@zaure/domain/calendarDates';
import {
  MAX_UNANSWERED_COUNT,
  type RentalDemand,
  type RentalRequest,
} from '@zaure/domain/rentalRequests';
import { formatCount } from '@zaure/domain/text';
import { getToday } from '../../lib/clock';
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

export function getStatusBadge({ status, closesAt, takedownReason }: RentalRequest): BadgeProps {
  if (takedownReason) return { tone: 'danger', label: 'Removed' };
  if (status === 'closed') {
    return { tone: 'neutral', label: `Closed ${formatLagosTime(closesAt, 'D MMM')}` };
  }
  const dayCount = countNights({ startDate: getToday(), endDate: getLagosDate(closesAt) });
  if (dayCount < 1) return { tone: 'warning', label: 'Closes today' };
  return { tone: 'success', label: `Open · ${formatCount(dayCount, 'day')} left` };
}

/** "9 new in Eti-Osa and Ikeja". demand.unansweredCount must be positive. */
export function formatDemand({ unansweredCount, lgas }: RentalDemand): string {
  const countText = `${unansweredCount}${unansweredCount >= MAX_UNANSWERED_COUNT ? '+' : ''}`;
  const names = lgas.filter((lga) => lga.unansweredCount > 0).map((lga) => lga.location.name);
  const areaText = names.length > 2 ? `${names.length} of your LGAs` : names.join(' and ');
  return `${countText} new in ${areaText}`;
}
