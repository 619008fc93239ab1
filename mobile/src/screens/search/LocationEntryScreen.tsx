import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/common/ListRow';
import { ScrollBody } from '../../components/common/ScrollBody';
import { LocationSuggestions } from '../../components/locations/LocationSuggestions';
import { LocationEntryHeader } from '../../components/search/LocationEntryHeader';
import { SearchShortcuts } from '../../components/search/SearchShortcuts';
import {
  createLocationArea,
  createTextArea,
  NATIONWIDE_AREA,
  parseQueryFilters,
  type SearchCriteria,
} from '../../lib/searchCriteria';
import { updateActiveSearch, useActiveSearch } from '../../stores/searchStore';

/** Changes the area of the active search, and adds any filter that the typed text names. */
export function LocationEntryScreen(): ReactElement {
  const navigation = useNavigation();
  const { filters } = useActiveSearch();
  const [text, setText] = useState('');
  const query = text.trim();

  function showResults(changes: Partial<SearchCriteria>): void {
    Keyboard.dismiss();
    updateActiveSearch({ filters: { ...filters, ...parseQueryFilters(query) }, ...changes });
    // popTo replaces this screen when the stack has no results screen.
    navigation.dispatch(StackActions.popTo('SearchResults'));
  }

  function submitText(): void {
    showResults({ area: query ? createTextArea(query) : NATIONWIDE_AREA });
  }

  return (
    <>
      <LocationEntryHeader text={text} onChangeText={setText} onSubmit={submitText} />
      <ScrollBody className="px-6 pt-2">
        {query ? (
          <ListRow
            title={`Search for “${query}”`}
            maxTitleLines={1}
            subtitle="Areas, streets and estates"
            leading={<IconCircle icon="search" tone="neutral" />}
            onPress={submitText}
            className="pb-3 pt-2"
          />
        ) : (
          <SearchShortcuts onSelect={showResults} />
        )}
        <LocationSuggestions
          isForSearch
          query={query}
          onSelect={(location) => showResults({ area: createLocationArea(location) })}
        />
      </ScrollBody>
    </>
  );
}
