import type { Job, PeriodicTask } from '../../lib/jobQueue';
import { SEND_PAYOUT_JOB, sendDuePayouts } from './transfers.service';

export const PAYOUT_JOBS: Job[] = [SEND_PAYOUT_JOB];

export const PAYOUT_TASKS: PeriodicTask[] = [{ name: 'send_due_payouts', run: sendDuePayouts }];
