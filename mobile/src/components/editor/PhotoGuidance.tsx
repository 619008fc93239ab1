import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '@zaure/domain/listingDrafts';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../stores/connectionStore';
import { countUploads, retryFailedUploads, type PhotoUpload } from '../../stores/photoUploadsStore';
import { Notice } from '../common/Notice';
import { SubmitButton } from '../common/SubmitButton';

function PhotoCountNotice({ photoCount }: { photoCount: number }): ReactElement {
  if (photoCount === 0) {
    return (
      <Notice
        icon="sunny-outline"
        message="Use daylight and hold the phone sideways. Show every room and the outside."
      />
    );
  }
  if (photoCount < MIN_PHOTO_COUNT) {
    return (
      <Notice
        tone="warning"
        icon="images-outline"
        message={`Add at least ${MIN_PHOTO_COUNT} photos to submit. ${formatCount(photoCount, 'is', 'are')} ready.`}
      />
    );
  }
  return (
    <Notice
      icon="hand-left-outline"
      message={`${photoCount} of ${MAX_PHOTO_COUNT} photos. Tap one to move it or make it the cover.`}
    />
  );
}

interface PhotoGuidanceProps {
  photoCount: number;
  uploads: PhotoUpload[];
}

/** What to do next on the photo step. */
export function PhotoGuidance({ photoCount, uploads }: PhotoGuidanceProps): ReactElement {
  const failedCount = countUploads(uploads, 'failed');
  const pendingCount = countUploads(uploads, 'pending');
  const isUploadingEnough = pendingCount > 0 && photoCount + pendingCount >= MIN_PHOTO_COUNT;
  const uploadMessage = useIsOnline()
    ? 'You can carry on while your photos upload.'
    : 'Your photos will upload once you are online.';

  return (
    <>
      {failedCount > 1 && (
        <SubmitButton
          isCompact
          variant="tint"
          icon="refresh"
          label={`Retry ${failedCount} uploads`}
          offlineAction="upload photos"
          onPress={retryFailedUploads}
        />
      )}
      {isUploadingEnough ? (
        <Notice icon="cloud-upload-outline" message={uploadMessage} />
      ) : (
        <PhotoCountNotice photoCount={photoCount} />
      )}
    </>
  );
}
