import { useNavigation } from '@react-navigation/native';
import { isInsideMap } from '../lib/mapCamera';
import { createNearbyArea, type SearchCriteria } from '../lib/searchCriteria';
import { showToast } from '../lib/toasts';
import { useCurrentPosition } from './useCurrentPosition';

interface NearbySearch {
  /** False hides "Near me". */
  isAvailable: boolean;
  isLocating: boolean;
  searchNearby(): Promise<void>;
}

export function useNearbySearch(
  onSearch: (criteria: Partial<SearchCriteria>) => void
): NearbySearch {
  const navigation = useNavigation();
  const { canRequestPosition, isLocating, requestPosition } = useCurrentPosition();

  async function searchNearby(): Promise<void> {
    const position = await requestPosition();
    // The user can leave the screen while the position is being measured.
    if (!position || !navigation.isFocused()) return;

    if (isInsideMap(position)) onSearch({ area: createNearbyArea(position) });
    else showToast('info', 'You are outside Nigeria. Search for the area you are going to.');
  }

  return { isAvailable: canRequestPosition, isLocating, searchNearby };
}
