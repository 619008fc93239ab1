import type { Photo } from '@zaure/domain/listings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { PhotoImage } from '../common/PhotoImage';
import { RemovePhotoButton } from './RemovePhotoButton';

interface PhotoTileProps {
  photo: Photo;
  index: number;
  onMove(): void;
  onDelete(): void;
}

export function PhotoTile({ photo, index, onMove, onDelete }: PhotoTileProps): ReactElement {
  const isOnline = useIsOnline();
  const isCover = index === 0;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Move photo ${index + 1}`}
        disabled={!isOnline}
        onPress={() => onMove()}
        className="flex-1 active:opacity-80">
        <PhotoImage
          photo={photo}
          variant={isCover ? 'card' : 'thumbnail'}
          className="flex-1 rounded-field">
          {isCover && (
            <View className="absolute left-2.5 top-2.5 min-h-[26px] justify-center rounded-full bg-photoControl px-2.5">
              <AppText variant="caption" weight="extrabold" color="navy">
                Cover
              </AppText>
            </View>
          )}
        </PhotoImage>
      </Pressable>
      {isOnline && <RemovePhotoButton label={`Delete photo ${index + 1}`} onPress={onDelete} />}
    </>
  );
}
