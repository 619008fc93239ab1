import type { Photo } from '@zaure/domain/listings';
import type { ServerContext } from '../../lib/context';
import { getPhotoKey } from './photoFiles';
import type { PhotoRow } from './photos.repository';

export function toPhoto({ photoStorage }: ServerContext, row: PhotoRow): Photo {
  return {
    id: row.id,
    url: photoStorage.getUrl(getPhotoKey(row.id, 'full')),
    cardUrl: photoStorage.getUrl(getPhotoKey(row.id, 'card')),
    thumbnailUrl: photoStorage.getUrl(getPhotoKey(row.id, 'thumbnail')),
    placeholderHash: row.placeholderHash,
  };
}
