import type { DevServer } from '../server/devServer';
import { runJobs } from '../server/runJobs';
import { seedAccounts } from './accounts';
import { seedBookings } from './bookings';
import { resetClock } from './clock';
import { renumberMessages, seedConversations } from './conversations';
import { seedInspections } from './inspections';
import { seedListings } from './listings';
import { seedModeration } from './moderation';
import { seedRentalRequests } from './rentalRequests';
import { seedReviews } from './reviews';
import { seedSavedItems } from './savedItems';
import { seedSupport } from './support';

const SEED_STEPS = [
  seedListings,
  seedBookings,
  seedReviews,
  seedSavedItems,
  seedRentalRequests,
  seedConversations,
  seedInspections,
  seedSupport,
  seedModeration,
  renumberMessages,
];

/** Each step calls the real services, with the clock stopped at the time of each sample. */
export async function seedDatabase(server: DevServer): Promise<void> {
  const userIds = await seedAccounts(server);
  for (const runStep of SEED_STEPS) {
    await runStep(server, userIds);
    resetClock(server);
  }
  await runJobs(server.context);
}
