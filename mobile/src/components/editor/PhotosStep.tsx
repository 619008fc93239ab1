import { MAX_PHOTO_COUNT } from '@zaure/domain/listingDrafts';
import type { Photo } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import type { ListingForm } from '../../hooks/useListingForm';
import { useDevice } from '../../lib/device';
import { showToast } from '../../lib/toasts';
import { enqueueUploads, usePhotoUploads } from '../../stores/photoUploadsStore';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { AddPhotosTile } from './AddPhotosTile';
import { PhotoDeletionSheet } from './PhotoDeletionSheet';
import { PhotoGuidance } from './PhotoGuidance';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { UploadTile } from './UploadTile';

type SheetName = 'source' | 'order' | 'deletion';

export function PhotosStep({ form: { listing } }: { form: ListingForm }): ReactElement {
  const { fileStorage } = useDevice();
  const uploads = usePhotoUploads(listing.id);
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const [selectedPhoto, setSelectedPhoto] = useState<Photo>();
  const remainingCount = MAX_PHOTO_COUNT - listing.photos.length - uploads.length;
  const closeSheet = (): void => setOpenSheetName(undefined);

  function selectPhoto(photo: Photo, sheetName: SheetName): void {
    setSelectedPhoto(photo);
    setOpenSheetName(sheetName);
  }

  function addPhotos(photoUris: string[]): void {
    enqueueUploads(fileStorage, listing.id, photoUris.slice(0, remainingCount)).catch(() =>
      showToast('error', 'Some photos were not added. Free some space on your phone and try again.')
    );
    if (photoUris.length > remainingCount) {
      showToast('info', `A listing holds ${MAX_PHOTO_COUNT} photos, so we left out the rest.`);
    }
  }

  return (
    <>
      <TileGrid>
        {listing.photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            onMove={() => selectPhoto(photo, 'order')}
            onDelete={() => selectPhoto(photo, 'deletion')}
          />
        ))}
        {uploads.map((upload) => (
          <UploadTile key={upload.id} upload={upload} />
        ))}
        {remainingCount > 0 && <AddPhotosTile onPress={() => setOpenSheetName('source')} />}
      </TileGrid>
      <PhotoGuidance photoCount={listing.photos.length} uploads={uploads} />
      <PhotoSourceSheet
        isOpen={openSheetName === 'source'}
        onClose={closeSheet}
        title="Add photos"
        selectionLimit={remainingCount}
        onPick={addPhotos}
      />
      {selectedPhoto && (
        <>
          <PhotoOrderSheet
            listing={listing}
            photo={selectedPhoto}
            isOpen={openSheetName === 'order'}
            onClose={closeSheet}
          />
          <PhotoDeletionSheet
            listingId={listing.id}
            photo={selectedPhoto}
            isOpen={openSheetName === 'deletion'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
