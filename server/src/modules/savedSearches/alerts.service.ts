import type { Job } from '../../lib/jobQueue';

/** recordId is the id of the listing that became verified. */
export const SEND_SEARCH_ALERTS_JOB: Job = {
  name: 'send_search_alerts',
  run: async () => undefined,
};
