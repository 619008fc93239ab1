import type { StaticScreenProps } from '@react-navigation/native';
import { formatCount } from '@zaure/domain/text';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useListingQuery } from '../../api/listings';
import { PhotoImage } from '../../components/common/PhotoImage';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollBody } from '../../components/common/ScrollBody';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { PhotoViewerOverlay } from '../../components/listing/PhotoViewerOverlay';

function PhotoGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2 p-4">
      <SkeletonBlock className="h-56 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </SkeletonGroup>
  );
}

export function ListingPhotosScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactElement {
  const listingQuery = useListingQuery(route.params.listingId);
  const [viewerIndex, setViewerIndex] = useState<number>();

  if (listingQuery.data === undefined) {
    return (
      <>
        <StackHeader title="Photos" />
        <QueryFallback query={listingQuery} skeleton={<PhotoGridSkeleton />} />
      </>
    );
  }

  const { photos } = listingQuery.data;
  return (
    <>
      <StackHeader title={formatCount(photos.length, 'photo')} />
      <ScrollBody className="px-3 pt-3">
        <View className="flex-row flex-wrap">
          {photos.map((photo, index) => {
            // Rows alternate between one photo and two. A last photo with no pair fills its row.
            const isFullWidth = index % 3 === 0 || (index % 3 === 1 && index === photos.length - 1);
            return (
              <Pressable
                key={photo.id}
                role="button"
                aria-label={`Open photo ${index + 1} of ${photos.length}`}
                onPress={() => setViewerIndex(index)}
                className={clsx('p-1 active:opacity-70', isFullWidth ? 'w-full' : 'w-1/2')}>
                <PhotoImage
                  photo={photo}
                  variant={isFullWidth ? 'card' : 'thumbnail'}
                  className={clsx('rounded-card', isFullWidth ? 'h-56' : 'h-36')}
                />
              </Pressable>
            );
          })}
        </View>
      </ScrollBody>
      <PhotoViewerOverlay
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </>
  );
}
