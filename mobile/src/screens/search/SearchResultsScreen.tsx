import { useEffect, useState, type ReactElement } from 'react';
import { useSearchResultsQuery } from '../../api/search';
import { ResultsMap } from '../../components/search/map/ResultsMap';
import { ResultsHeader } from '../../components/search/results/ResultsHeader';
import { ResultsList } from '../../components/search/results/ResultsList';
import { recordRecentSearch, useActiveSearch } from '../../stores/searchStore';

export function SearchResultsScreen(): ReactElement {
  const search = useActiveSearch();
  const resultsQuery = useSearchResultsQuery(search);
  const [isMapShown, setIsMapShown] = useState(false);
  const pages = resultsQuery.data?.pages ?? [];
  const [firstPage] = pages;

  // A search becomes recent once it has results, under the corrected spelling of its area.
  useEffect(() => {
    if (!firstPage || firstPage.totalCount === 0) return;
    const label = firstPage.correctedQuery ?? search.area.label;
    recordRecentSearch({ ...search, area: { ...search.area, label } });
  }, [search, firstPage]);

  return (
    <>
      <ResultsHeader search={search} />
      {isMapShown ? (
        <ResultsMap
          loadedListings={pages.flatMap((page) => page.items)}
          onShowList={() => setIsMapShown(false)}
        />
      ) : (
        <ResultsList search={search} query={resultsQuery} onShowMap={() => setIsMapShown(true)} />
      )}
    </>
  );
}
