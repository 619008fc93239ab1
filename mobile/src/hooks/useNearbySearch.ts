import { useNavigation } from '@react-navigation/native';
import { createNearbyArea, type SearchCriteria } from '../lib/searchCriteria';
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
    if (position && navigation.isFocused()) onSearch({ area: createNearbyArea(position) });
  }

  return { isAvailable: canRequestPosition, isLocating, searchNearby };
}
