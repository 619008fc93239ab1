import type { Job, PeriodicTask } from '../../lib/jobQueue';
import { deleteExpiredSessions } from './sessions.repository';

export const ACCOUNT_JOBS: Job[] = [];

export const ACCOUNT_TASKS: PeriodicTask[] = [
  {
    name: 'delete_expired_sessions',
    run: ({ database, clock }) => deleteExpiredSessions(database, clock.getCurrentTime()),
  },
];
