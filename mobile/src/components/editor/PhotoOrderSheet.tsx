import type { OwnerListing } from '@zaure/domain/listingDrafts';
import type { Photo } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderPhotosMutation } from '../../api/photos';
import { playSelectionHaptic } from '../../lib/haptics';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { PhotoImage } from '../common/PhotoImage';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

interface PhotoOrderSheetProps {
  listing: OwnerListing;
  photo: Photo;
  isOpen: boolean;
  onClose(): void;
}

export function PhotoOrderSheet({
  listing,
  photo,
  isOpen,
  onClose,
}: PhotoOrderSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const reorderMutation = useReorderPhotosMutation(listing.id);
  const index = listing.photos.findIndex(({ id }) => id === photo.id);
  const isCover = index === 0;

  function movePhoto(targetIndex: number): void {
    const photos = listing.photos.filter(({ id }) => id !== photo.id);
    photos.splice(targetIndex, 0, photo);
    playSelectionHaptic();
    reorderMutation.mutate(photos);
  }

  function setAsCover(): void {
    movePhoto(0);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Move this photo">
      <PhotoImage photo={photo} variant="card" className="aspect-[1.61] w-full rounded-card" />
      <View className="flex-row items-center gap-3">
        <CircleButton
          icon="arrow-back"
          label="Move earlier"
          isDisabled={!isOnline || isCover}
          onPress={() => movePhoto(index - 1)}
        />
        <AppText aria-live="polite" weight="bold" className="flex-1 text-center">
          Position {index + 1} of {listing.photos.length}
        </AppText>
        <CircleButton
          icon="arrow-forward"
          label="Move later"
          isDisabled={!isOnline || index === listing.photos.length - 1}
          onPress={() => movePhoto(index + 1)}
        />
      </View>
      <SubmitButton
        label={isCover ? 'This is the cover' : 'Make it the cover'}
        offlineAction="move photos"
        isDisabled={isCover}
        onPress={setAsCover}
      />
    </Sheet>
  );
}
