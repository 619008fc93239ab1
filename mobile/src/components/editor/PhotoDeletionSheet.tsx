import type { Photo } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { useDeletePhotoMutation } from '../../api/photos';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { PhotoImage } from '../common/PhotoImage';

interface PhotoDeletionSheetProps {
  listingId: string;
  photo: Photo;
  isOpen: boolean;
  onClose(): void;
}

export function PhotoDeletionSheet({
  listingId,
  photo,
  isOpen,
  onClose,
}: PhotoDeletionSheetProps): ReactElement {
  const deleteMutation = useDeletePhotoMutation(listingId);

  function closeSheet(): void {
    deleteMutation.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Delete this photo?"
      message="It will be removed from your listing."
      confirmLabel="Delete photo"
      cancelLabel="Keep it"
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate(photo.id, { onSuccess: closeSheet })}>
      <PhotoImage photo={photo} variant="card" className="h-40 rounded-card" />
    </ConfirmationSheet>
  );
}
