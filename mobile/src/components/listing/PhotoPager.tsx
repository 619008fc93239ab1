import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';
import { GRADIENTS } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { PhotoViewerOverlay } from './PhotoViewerOverlay';

export const PHOTO_PAGER_HEIGHT = 340;
const PILL_CLASS_NAME = 'min-h-7 flex-row items-center gap-1 rounded-full px-2.5';

export function PhotoPager({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const { id: listingId, photos, tourUrl } = listing;

  return (
    <View style={{ height: PHOTO_PAGER_HEIGHT }} className="bg-surfaceSubtle">
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo, index }) => (
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setViewerIndex(index)}
            style={{ width, height: PHOTO_PAGER_HEIGHT }}>
            <PhotoImage photo={photo} variant="card" className="flex-1" />
          </Pressable>
        )}
      />
      <View className="pointer-events-none absolute inset-x-0 top-0 h-32">
        <LinearGradient colors={GRADIENTS.photoShade} className="flex-1" />
      </View>
      {tourUrl && (
        <Pressable
          role="button"
          aria-label="Virtual tour"
          onPress={() => navigation.navigate('VirtualTour', { tourUrl })}
          className="absolute bottom-7 left-6 min-h-11 justify-center active:opacity-70">
          <View className={clsx(PILL_CLASS_NAME, 'bg-photoControl')}>
            <Icon name="cube-outline" size={15} color="navy" />
            <AppText variant="caption" weight="extrabold" color="navy">
              Virtual tour
            </AppText>
          </View>
        </Pressable>
      )}
      {photos.length > 0 && (
        <Pressable
          role="button"
          aria-label="Show all photos"
          onPress={() => navigation.navigate('ListingPhotos', { listingId })}
          className="absolute bottom-7 right-6 min-h-11 justify-center active:opacity-70">
          <View className={clsx(PILL_CLASS_NAME, 'bg-scrim')}>
            <Icon name="grid-outline" size={13} color="white" />
            <AppText variant="caption" weight="extrabold" color="white">
              {`${pageIndex + 1} / ${photos.length}`}
            </AppText>
          </View>
        </Pressable>
      )}
      <PhotoViewerOverlay photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(undefined)} />
    </View>
  );
}
