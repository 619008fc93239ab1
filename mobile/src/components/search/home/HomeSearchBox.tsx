import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useNearbySearch } from '../../../hooks/useNearbySearch';
import { useOpenSearch } from '../../../hooks/useOpenSearch';
import { DEFAULT_CRITERIA } from '../../../lib/searchCriteria';
import { updateActiveSearch } from '../../../stores/searchStore';
import { SHADOWS } from '../../../theme/shadows';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PillButton } from '../../common/PillButton';

// In a narrower window, the full placeholder is truncated beside the "Near me" button.
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Overlaps the bottom edge of HomeHero. */
export function HomeSearchBox(): ReactElement {
  const navigation = useNavigation();
  const { isAvailable, isLocating, searchNearby } = useNearbySearch(useOpenSearch());
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;

  function openLocationEntry(): void {
    updateActiveSearch(DEFAULT_CRITERIA);
    navigation.navigate('LocationEntry');
  }

  return (
    <View
      style={SHADOWS.floating}
      className="mx-6 -mt-[30px] flex-row items-center rounded-card bg-surface pr-2">
      <Pressable
        role="button"
        aria-label="Search by area, LGA or city"
        onPress={openLocationEntry}
        className="min-h-[60px] flex-1 flex-row items-center gap-2.5 pl-4 pr-1 active:opacity-60">
        <Icon name="search" color="brand" />
        <AppText color="textMuted" numberOfLines={1} className="flex-1">
          {isCompact ? 'Area or city' : 'Area, LGA or city'}
        </AppText>
      </Pressable>
      {isAvailable && (
        <PillButton
          isCompact
          variant="tint"
          icon="navigate"
          label="Near me"
          isLoading={isLocating}
          onPress={searchNearby}
        />
      )}
    </View>
  );
}
