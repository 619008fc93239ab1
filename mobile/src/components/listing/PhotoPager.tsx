import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';
import { usePhotoPagerHeight } from '../../hooks/usePhotoPagerHeight';
import { GRADIENTS } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { PhotoViewerOverlay } from './PhotoViewerOverlay';

const PILL_SIDES = {
  left: { positionClassName: 'left-6', fillClassName: 'bg-photoControl', color: 'navy' },
  right: { positionClassName: 'right-6', fillClassName: 'bg-scrim', color: 'white' },
} as const;

interface PagerPillProps {
  side: keyof typeof PILL_SIDES;
  icon: IconName;
  text: string;
  accessibilityLabel?: string;
  onPress(): void;
}

function PagerPill({
  side,
  icon,
  text,
  accessibilityLabel = text,
  onPress,
}: PagerPillProps): ReactElement {
  const { positionClassName, fillClassName, color } = PILL_SIDES[side];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={clsx(
        'absolute bottom-7 min-h-11 justify-center active:opacity-70',
        positionClassName
      )}>
      <View
        className={clsx('min-h-7 flex-row items-center gap-1 rounded-full px-2.5', fillClassName)}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption" weight="extrabold" color={color}>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

export function PhotoPager({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const height = usePhotoPagerHeight();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const { id: listingId, photos, tourUrl } = listing;

  return (
    <View style={{ height }} className="bg-surfaceSubtle">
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
            style={{ width, height }}>
            <PhotoImage photo={photo} variant="card" className="flex-1" />
          </Pressable>
        )}
      />
      <View className="pointer-events-none absolute inset-x-0 top-0 h-32">
        <LinearGradient colors={GRADIENTS.photoScrim} className="flex-1" />
      </View>
      {tourUrl && (
        <PagerPill
          side="left"
          icon="cube-outline"
          text="Virtual tour"
          onPress={() => navigation.navigate('VirtualTour', { tourUrl })}
        />
      )}
      {photos.length > 0 && (
        <PagerPill
          side="right"
          icon="grid-outline"
          text={`${pageIndex + 1} / ${photos.length}`}
          accessibilityLabel="Show all photos"
          onPress={() => navigation.navigate('ListingPhotos', { listingId })}
        />
      )}
      <PhotoViewerOverlay
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </View>
  );
}
