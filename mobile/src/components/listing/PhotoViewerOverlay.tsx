import type { Photo } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../lib/device';
import { AppText } from '../common/AppText';
import { CircleButton } from '../common/CircleButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';

interface PhotoViewerOverlayProps {
  photos: Pick<Photo, 'url'>[];
  /** The photo to open on. The viewer is closed while this is undefined. */
  initialIndex: number | undefined;
  onClose(): void;
}

/** The full-screen viewer with swipe, zoom and a counter. */
export function PhotoViewerOverlay({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerOverlayProps): ReactElement | null {
  const { PhotoViewer } = useDevice();
  const insets = useSafeAreaInsets();
  if (initialIndex === undefined) return null;

  // Offline, ConnectionBanner sets insets.top to 0, but the viewer covers the banner too.
  const topInset = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);

  function renderHeader(currentIndex: number): ReactElement {
    return (
      <View
        style={{ paddingTop: topInset + 6 }}
        className="flex-row items-center justify-between px-4">
        <CircleButton variant="onPhoto" icon="close" label="Close photos" onPress={onClose} />
        <View className="rounded-full bg-scrim px-3 py-1">
          <AppText aria-live="polite" variant="small" weight="extrabold" color="white">
            {`${currentIndex + 1} of ${photos.length}`}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <>
      <ScreenStatusBar backdrop="photo" />
      <PhotoViewer
        urls={photos.map((photo) => photo.url)}
        initialIndex={initialIndex}
        renderHeader={renderHeader}
        onClose={onClose}
      />
    </>
  );
}
