import type { ServerContext } from '../../lib/context';
import type { RateLimit } from '../../lib/rateLimiter';
import { toUser } from '../accounts/users.mapper';
import type { UserRow } from '../accounts/users.repository';
import { getPhotoKey } from '../photos/photoFiles';
import { listExportRows, listOwnerPhotos } from './personalData.repository';

const EXPORT_LIMIT: RateLimit = {
  name: 'data_export',
  maxCount: 5,
  windowSeconds: 60 * 60,
  message: 'You can download your data 5 times an hour. Try again later.',
};

export async function createDataExport(context: ServerContext, user: UserRow): Promise<object> {
  const { database, photoStorage } = context;
  await context.rateLimiter.countAttempt(EXPORT_LIMIT, user.id);
  const photos = await listOwnerPhotos(database, user.id);

  return {
    exportedAt: context.clock.getCurrentTime(),
    account: toUser(context, user),
    ...(await listExportRows(database, user.id)),
    photos: photos.map(({ id, listingId }) => ({
      listingId,
      url: photoStorage.getUrl(getPhotoKey(id, 'full')),
    })),
  };
}
