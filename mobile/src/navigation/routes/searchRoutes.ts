import { SavedSearchesScreen } from '../../screens/savedSearches/SavedSearchesScreen';
import { LocationEntryScreen } from '../../screens/search/LocationEntryScreen';
import { SearchResultsScreen } from '../../screens/search/SearchResultsScreen';

export const SEARCH_ROUTES = {
  LocationEntry: { screen: LocationEntryScreen, options: { animation: 'fade' as const } },
  SearchResults: { screen: SearchResultsScreen, linking: 'search' },
  SavedSearches: { screen: SavedSearchesScreen, linking: 'saved-searches' },
};
