import { seedAdmin } from '@zaure/dev/seed/accounts';
import { setUpBrowserRun } from './browserRun';

export default function setUpEndToEndTests() {
  // The workers, which run the servers, inherit this time zone.
  process.env.TZ = 'Africa/Lagos';
  return setUpBrowserRun(seedAdmin);
}
