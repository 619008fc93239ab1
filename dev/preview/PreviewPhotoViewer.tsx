import type { PhotoViewerProps } from '@zaure/mobile/src/lib/device';
import { PaletteProvider } from '@zaure/mobile/src/theme/PaletteProvider';
import { useState, type ReactElement } from 'react';
import { FlatList, Image, Modal, useWindowDimensions, View } from 'react-native';

export function PreviewPhotoViewer({
  urls,
  initialIndex,
  renderHeader,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  // A browser modal renders outside the element that defines the colour variables.
  return (
    <Modal onRequestClose={onClose}>
      <PaletteProvider colorScheme="dark">
        <FlatList
          horizontal
          pagingEnabled
          data={urls}
          initialScrollIndex={initialIndex}
          getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: uri }) => (
            <Image source={{ uri }} resizeMode="contain" style={{ width, height }} />
          )}
          style={{ backgroundColor: 'black' }}
        />
        <View style={{ position: 'absolute', top: 0, width }}>{renderHeader(currentIndex)}</View>
      </PaletteProvider>
    </Modal>
  );
}
