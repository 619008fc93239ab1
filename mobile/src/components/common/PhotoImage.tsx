import type { Photo } from '@zaure/domain/listings';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

interface PhotoImageProps {
  photo: Photo | null;
  variant: 'thumbnail' | 'card';
  /** Sets the size and the corner radius. */
  className: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A listing photo that fades in from its placeholder. */
export function PhotoImage({ photo, variant, className, children }: PhotoImageProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center overflow-hidden bg-surfaceSubtle', className)}>
      {photo ? (
        <Image
          source={variant === 'card' ? photo.cardUrl : photo.thumbnailUrl}
          placeholder={{ thumbhash: photo.placeholderHash }}
          placeholderContentFit="cover"
          recyclingKey={photo.id}
          cachePolicy="memory-disk"
          transition={200}
          accessibilityLabel=""
          className="absolute inset-0"
        />
      ) : (
        <Icon name="image-outline" color="textMuted" />
      )}
      {children}
    </View>
  );
}
