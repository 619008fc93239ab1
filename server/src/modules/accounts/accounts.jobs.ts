import type { Job, PeriodicTask } from '../../lib/jobQueue';
import { SEND_EMAIL_JOB } from './emails.service';
import { SEND_RESET_CODE_JOB } from './resetCodes.service';
import { deleteExpiredSessions } from './sessions.repository';

export const ACCOUNT_JOBS: Job[] = [SEND_EMAIL_JOB, SEND_RESET_CODE_JOB];

export const ACCOUNT_TASKS: PeriodicTask[] = [
  {
    name: 'delete_expired_sessions',
    run: ({ database, clock }) => deleteExpiredSessions(database, clock.getCurrentTime()),
  },
];
