import type { Job } from '../../lib/jobQueue';
import { DELIVER_NOTIFICATION_JOB } from './delivery.service';

export const NOTIFICATION_JOBS: Job[] = [DELIVER_NOTIFICATION_JOB];
