import type { Job, PeriodicTask } from '../../lib/jobQueue';

export const BOOKING_TASKS: PeriodicTask[] = [];
