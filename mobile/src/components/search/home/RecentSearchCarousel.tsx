import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenSearch } from '../../../hooks/useOpenSearch';
import { useRecentSearches } from '../../../stores/searchStore';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconCircle } from '../../common/IconCircle';
import { summarizeSearch } from '../searchLabels';
import { Carousel } from './Carousel';

export function RecentSearchCarousel(): ReactElement {
  const openSearch = useOpenSearch();

  return (
    <Carousel
      title="Recent searches"
      items={useRecentSearches()}
      getKey={(search) => search.area.label}
      renderItem={(search) => (
        <Card
          onPress={() => openSearch(search)}
          className="max-w-[272px] flex-row items-center gap-3 py-2.5 pl-2.5 pr-4">
          <IconCircle icon="time-outline" />
          <View className="shrink">
            <AppText weight="bold" numberOfLines={1}>
              {search.area.label}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {summarizeSearch(search)}
            </AppText>
          </View>
        </Card>
      )}
    />
  );
}
