import type { PopularArea } from '@zaure/domain/search';
import { formatCount } from '@zaure/domain/text';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { GRADIENTS } from '../../../theme/colors';
import { AppText } from '../../common/AppText';
import { PhotoImage } from '../../common/PhotoImage';

interface PopularAreaTileProps {
  area: PopularArea;
  onPress(): void;
}

export function PopularAreaTile({ area, onPress }: PopularAreaTileProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-80">
      <PhotoImage
        photo={area.photo}
        variant="thumbnail"
        className="h-[196px] w-[144px] rounded-card">
        <LinearGradient
          colors={GRADIENTS.photoCaption}
          className="absolute inset-x-0 bottom-0 px-3 pb-3 pt-12">
          <AppText weight="extrabold" color="white" numberOfLines={2}>
            {area.location.name}
          </AppText>
          <AppText variant="caption" color="white">
            {formatCount(area.listingCount, 'place')}
          </AppText>
        </LinearGradient>
      </PhotoImage>
    </Pressable>
  );
}
