import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '../lib/device';

export function NativePhotoViewer({
  urls,
  initialIndex,
  renderHeader,
  onClose,
}: PhotoViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={urls.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      onRequestClose={onClose}
    />
  );
}
