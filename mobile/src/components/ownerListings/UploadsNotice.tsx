import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../stores/connectionStore';
import { countUploads, usePhotoUploads } from '../../stores/photoUploadsStore';
import { Notice } from '../common/Notice';

/** Reports the listing's photos that are still on the phone. Renders nothing without any. */
export function UploadsNotice({ listingId }: { listingId: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const uploads = usePhotoUploads(listingId);
  if (uploads.length === 0) return null;

  const pendingCount = countUploads(uploads, 'pending');
  if (pendingCount === 0) {
    return (
      <Notice
        tone="warning"
        message={`${formatCount(uploads.length, 'photo')} did not upload. Open the listing’s photos to try again.`}
      />
    );
  }
  const countText = formatCount(pendingCount, 'photo');
  return (
    <Notice
      icon="cloud-upload-outline"
      message={
        isOnline ? `Uploading ${countText}…` : `${countText} will upload once you are online.`
      }
    />
  );
}
