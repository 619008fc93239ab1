import type { DevServer } from '../server/devServer';
import type { SeedUserIds } from './accounts';

export async function seedReviews(server: DevServer, userIds: SeedUserIds): Promise<void> {}
