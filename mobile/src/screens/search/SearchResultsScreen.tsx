import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { listLoadedItems } from '../../api/pagination';
import { useSearchResultsQuery } from '../../api/search';
import { ResultsMap } from '../../components/search/map/ResultsMap';
import { ResultsHeader } from '../../components/search/results/ResultsHeader';
import { ResultsList } from '../../components/search/results/ResultsList';
import { recordRecentSearch, useActiveSearch } from '../../stores/searchStore';

export function SearchResultsScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useActiveSearch();
  const resultsQuery = useSearchResultsQuery(search);
  const [isMapShown, setIsMapShown] = useState(false);
  const firstPage = resultsQuery.data?.pages[0];
  const showList = (): void => setIsMapShown(false);

  // A search becomes recent once it has results, under the corrected spelling of its area.
  useEffect(() => {
    if (!firstPage || firstPage.totalCount === 0) return;
    const label = firstPage.correctedQuery ?? search.area.label;
    recordRecentSearch({ ...search, area: { ...search.area, label } });
  }, [search, firstPage]);

  useFocusEffect(
    useCallback(() => {
      if (!isMapShown) return;
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsMapShown(false);
        return true;
      });
      return () => backSubscription.remove();
    }, [isMapShown])
  );

  // The map covers the list, which stays mounted and so keeps its scroll offset.
  return (
    <>
      <View aria-hidden={isMapShown} collapsable={false} className="flex-1">
        <ResultsHeader search={search} onBack={navigation.goBack} />
        <ResultsList search={search} query={resultsQuery} onShowMap={() => setIsMapShown(true)} />
      </View>
      {isMapShown && (
        <View className="absolute inset-0 bg-background">
          <ResultsHeader search={search} onBack={showList} />
          <ResultsMap loadedListings={listLoadedItems(resultsQuery.data)} onShowList={showList} />
        </View>
      )}
    </>
  );
}
