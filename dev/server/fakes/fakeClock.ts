import type { Clock } from '@zaure/server/lib/clock';

export interface FakeClock extends Clock {
  /** Stops the clock at `time`. Null returns it to real time. */
  setTime(time: Date | null): void;
}

export function createFakeClock(): FakeClock {
  let fixedTime: Date | null = null;
  return {
    getCurrentTime: () => fixedTime ?? new Date(),
    setTime(time) {
      fixedTime = time;
    },
  };
}
