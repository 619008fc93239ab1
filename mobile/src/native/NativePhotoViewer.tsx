import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '../lib/device';
import { StaticContent } from './StaticContent';

export function NativePhotoViewer({
  urls,
  initialIndex,
  renderHeader,
  onClose,
}: PhotoViewerProps): ReactElement {
  // Each render of ImageViewing resets the zoom on Android and remounts the header.
  return (
    <StaticContent>
      <ImageViewing
        visible
        images={urls.map((uri) => ({ uri }))}
        imageIndex={initialIndex}
        HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
        onRequestClose={onClose}
      />
    </StaticContent>
  );
}
