import { useNavigation } from '@react-navigation/native';
import { DEFAULT_CRITERIA, type SearchCriteria } from '../lib/searchCriteria';
import { updateActiveSearch } from '../stores/searchStore';

/** Returns a function that starts a search and opens its results. Omitted criteria are reset. */
export function useOpenSearch(): (criteria: Partial<SearchCriteria>) => void {
  const navigation = useNavigation();

  return (criteria) => {
    updateActiveSearch({ ...DEFAULT_CRITERIA, ...criteria });
    // There is one active search, so the stack holds one results screen.
    navigation.navigate('SearchResults', undefined, { pop: true });
  };
}
