import { addToInstant } from '@zaure/domain/calendarDates';
import type { DevServer } from '../server/devServer';

/** Stops the server's clock unitCount hours or days before the real time. */
export function setClockToPast(
  { fakes }: DevServer,
  unitCount: number,
  unit: 'hour' | 'day'
): void {
  fakes.clock.setTime(addToInstant(new Date(), -unitCount, unit));
}

export function advanceClock({ fakes }: DevServer, minuteCount: number): void {
  fakes.clock.setTime(addToInstant(fakes.clock.getCurrentTime(), minuteCount, 'minute'));
}

export function resetClock({ fakes }: DevServer): void {
  fakes.clock.setTime(null);
}
