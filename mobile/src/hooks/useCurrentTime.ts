import { useEffect, useState } from 'react';
import { getCurrentTime } from '../lib/clock';

/** Re-renders every intervalMs, for countdowns. */
export function useCurrentTime(intervalMs: number): Date {
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
