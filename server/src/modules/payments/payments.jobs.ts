import type { Job, PeriodicTask } from '../../lib/jobQueue';
import { reconcileOpenPayments } from './reconciliation.service';
import { SEND_REFUND_JOB, sendPendingRefunds } from './refunds.service';

export const PAYMENT_JOBS: Job[] = [SEND_REFUND_JOB];

export const PAYMENT_TASKS: PeriodicTask[] = [
  { name: 'reconcile_open_payments', run: reconcileOpenPayments },
  { name: 'send_pending_refunds', run: sendPendingRefunds },
];
