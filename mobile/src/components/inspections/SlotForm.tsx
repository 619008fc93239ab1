import { addToDate, getLagosDate, getLagosInstant } from '@zaure/domain/calendarDates';
import {
  formatInspectionTime,
  hasMinimumNotice,
  INSPECTION_HOURS,
  listInspectionDates,
  type InspectionSlot,
} from '@zaure/domain/inspectionSlots';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { INSPECTION_UPDATE_INTERVAL_MS } from '../../hooks/useInspectionState';
import { SubmitButton } from '../common/SubmitButton';
import { DayStrip } from './DayStrip';
import { HourGrid } from './HourGrid';

interface SlotFormProps {
  /** The time being replaced, which cannot be chosen again. */
  currentStartsAt?: string;
  /** Precedes the chosen time on the button: "Request". */
  submitVerb: string;
  isSubmitting: boolean;
  onSubmit(slot: InspectionSlot): void;
  /** Notices above the button. */
  children: ReactNode;
}

/** The content of a sheet that asks for a day and a time. */
export function SlotForm({
  currentStartsAt,
  submitVerb,
  isSubmitting,
  onSubmit,
  children,
}: SlotFormProps): ReactElement {
  const now = useCurrentTime(INSPECTION_UPDATE_INTERVAL_MS);
  const [selectedDate, setSelectedDate] = useState(
    currentStartsAt && getLagosDate(currentStartsAt)
  );
  const [selectedHour, setSelectedHour] = useState<number>();

  // A choice can become unavailable as time passes, or when the day changes.
  const dates = listInspectionDates(now);
  const date =
    dates.find((option) => option === selectedDate) ?? addToDate(getLagosDate(now), 1, 'day');
  const availableHours = INSPECTION_HOURS.filter(
    (hour) =>
      hasMinimumNotice({ date, hour }, now) &&
      getLagosInstant(date, hour).toISOString() !== currentStartsAt
  );
  const hour = availableHours.find((option) => option === selectedHour);

  return (
    <>
      <DayStrip dates={dates} selectedDate={date} onSelect={setSelectedDate} />
      <HourGrid
        date={date}
        availableHours={availableHours}
        selectedHour={hour}
        onSelect={setSelectedHour}
      />
      {children}
      <SubmitButton
        label={
          hour
            ? `${submitVerb} ${formatInspectionTime(getLagosInstant(date, hour))}`
            : 'Choose a time'
        }
        offlineAction="send this time"
        isDisabled={!hour}
        isLoading={isSubmitting}
        onPress={() => hour && onSubmit({ date, hour })}
      />
    </>
  );
}
