import { setUpBrowserRun } from '../../tests/e2e/support/browserRun';
import { seedDatabase } from '../seed/seed';

export default function setUpScreenshots() {
  return setUpBrowserRun(seedDatabase);
}
