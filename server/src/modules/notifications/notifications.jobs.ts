import type { Job } from '../../lib/jobQueue';
import { DELIVER_NOTIFICATIONS_JOB } from './delivery.service';

export const NOTIFICATION_JOBS: Job[] = [DELIVER_NOTIFICATIONS_JOB];
