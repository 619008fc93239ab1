import type { Photo } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { PhotoImage } from '../common/PhotoImage';
import { PhotoViewerOverlay } from '../listing/PhotoViewerOverlay';

interface PhotoStripProps {
  photos: Photo[];
  /** The photos of the last approval, if there is one. Any other photo is marked as new. */
  approvedPhotoIds: string[] | undefined;
}

export function PhotoStrip({ photos, approvedPhotoIds }: PhotoStripProps): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number>();

  return (
    <View className="-mx-6">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        contentContainerClassName="gap-2 px-6"
        renderItem={({ item: photo, index }) => (
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewerIndex(index)}
            className="active:opacity-70">
            <PhotoImage photo={photo} variant="thumbnail" className="h-28 w-[150px] rounded-field">
              {approvedPhotoIds && !approvedPhotoIds.includes(photo.id) && (
                <View className="absolute left-1.5 top-1.5">
                  <Badge tone="warning" label="New" />
                </View>
              )}
              <View className="absolute bottom-1.5 right-1.5 rounded-full bg-scrim px-2 py-0.5">
                <AppText
                  variant="caption"
                  color="white">{`${index + 1} / ${photos.length}`}</AppText>
              </View>
            </PhotoImage>
          </Pressable>
        )}
      />
      <PhotoViewerOverlay
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </View>
  );
}
