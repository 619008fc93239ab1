import type { DevServer } from '../server/devServer';
import { runJobs } from '../server/runJobs';
import { seedAccounts } from './accounts';
import { seedBookings } from './bookings';
import { renumberMessages, seedConversations } from './conversations';
import { seedInspections } from './inspections';
import { seedListings } from './listings';
import { seedModeration } from './moderation';
import { seedRentalRequests } from './rentalRequests';
import { seedReviews } from './reviews';
import { seedSavedItems } from './savedItems';
import { seedSupport } from './support';

/** Each step goes through the real services, and returns the clock to real time. */
export async function seedDatabase(server: DevServer): Promise<void> {
  const userIds = await seedAccounts(server);
  await seedListings(server, userIds);
  await seedBookings(server, userIds);
  await seedReviews(server, userIds);
  await seedSavedItems(server, userIds);
  await seedRentalRequests(server, userIds);
  await seedConversations(server, userIds);
  await seedInspections(server, userIds);
  await seedSupport(server, userIds);
  await renumberMessages(server);
  await seedModeration(server, userIds);
  await runJobs(server.context);
}
