import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getToday } from '../lib/clock';
import { DEFAULT_CRITERIA, removePastDates, type SearchCriteria } from '../lib/searchCriteria';
import { subscribeToSignOut } from './sessionStore';

const MAX_RECENT_SEARCH_COUNT = 5;

interface SearchState {
  /** The search that the results screen shows. */
  activeSearch: SearchCriteria;
  recentSearches: SearchCriteria[];
}

const INITIAL_STATE: SearchState = { activeSearch: DEFAULT_CRITERIA, recentSearches: [] };

const useSearchStore = create<SearchState>()(
  persist(() => INITIAL_STATE, {
    name: 'search',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ recentSearches }) => ({ recentSearches }),
  })
);

export function useActiveSearch(): SearchCriteria {
  return useSearchStore((state) => state.activeSearch);
}

export function updateActiveSearch(changes: Partial<SearchCriteria>): void {
  const search = { ...useSearchStore.getState().activeSearch, ...changes };
  const filters = removePastDates(search.filters, getToday());
  useSearchStore.setState({ activeSearch: { ...search, filters } });
}

export function useRecentSearches(): SearchCriteria[] {
  return useSearchStore((state) => state.recentSearches);
}

/** Keeps the latest search of each named area. A position or a map area is not recorded. */
export function recordRecentSearch(search: SearchCriteria): void {
  const { label, filters } = search.area;
  if (!filters.query && !filters.locationId) return;

  const otherSearches = useSearchStore
    .getState()
    .recentSearches.filter(({ area }) => area.label.toLowerCase() !== label.toLowerCase());
  useSearchStore.setState({
    recentSearches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT),
  });
}

export function deleteRecentSearches(): void {
  useSearchStore.setState({ recentSearches: [] });
}

subscribeToSignOut(() => useSearchStore.setState(INITIAL_STATE));
