import type { Job, PeriodicTask } from '../../lib/jobQueue';

export const PAYMENT_JOBS: Job[] = [];

export const PAYMENT_TASKS: PeriodicTask[] = [];
