import type { CalendarDate } from '@zaure/domain/calendarDates';
import type { Listing } from '@zaure/domain/listings';
import { applyMinimumStay } from '@zaure/domain/minimumStay';
import type { Stay, StayRules } from '@zaure/domain/stays';
import { findCompleteStay, isStayAvailable, type StaySelection } from '@zaure/domain/staySelection';
import { useState } from 'react';
import { useAvailabilityQuery, useAvailabilitySubscription } from '../api/availability';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export interface StayChoice extends StayRules {
  availableFromDate: CalendarDate | null;
  /** Its periodCount is never below minPeriodCount. */
  selection: StaySelection;
  setSelection(selection: StaySelection): void;
  /** Defined when the selection is complete and available. */
  stay: Stay | undefined;
  /** True when the selection includes a date that is no longer available. */
  isTaken: boolean;
  unavailableDates: CalendarDate[];
  /** True when unavailableDates is empty because it could not be loaded. */
  isAvailabilityUnknown: boolean;
}

/** Holds the dates that a tenant is choosing, checked against the listing's live availability. */
export function useStayChoice(
  { id, priceUnit, minPeriodCount, availableFromDate }: Listing,
  initialSelection: StaySelection
): StayChoice {
  const [requestedSelection, setSelection] = useState(initialSelection);
  const selection = applyMinimumStay(requestedSelection, { priceUnit, minPeriodCount });
  const availabilityQuery = useAvailabilityQuery(id);
  useAvailabilitySubscription(id);
  useRefetchOnFocus(availabilityQuery);

  const { data: availability, isError, isPaused } = availabilityQuery;
  const unavailableDates = availability?.unavailableDates ?? [];
  const { startDate, periodCount = minPeriodCount } = selection;
  const isTaken =
    startDate !== undefined &&
    !isStayAvailable({ startDate, periodCount }, priceUnit, unavailableDates);

  return {
    priceUnit,
    minPeriodCount,
    availableFromDate,
    selection,
    setSelection,
    stay: isTaken ? undefined : findCompleteStay(selection),
    isTaken,
    unavailableDates,
    isAvailabilityUnknown: availability === undefined && (isError || isPaused),
  };
}
