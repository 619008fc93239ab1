import type { Job, PeriodicTask } from '../../lib/jobQueue';

export const PAYOUT_JOBS: Job[] = [];

export const PAYOUT_TASKS: PeriodicTask[] = [];
