import type { SavedSearch } from '@zaure/domain/savedSearches';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUpdateSavedSearchMutation } from '../../api/savedSearches';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { getToday } from '../../lib/clock';
import { hasPastDates, toSearchCriteria } from '../../lib/searchCriteria';
import { useIsOnline } from '../../stores/connectionStore';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CircleButton } from '../common/CircleButton';
import { Divider } from '../common/Divider';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';
import { LISTING_TYPE_DISPLAY } from '../listings/listingLabels';
import { summarizeSearch } from '../search/searchLabels';

interface SavedSearchCardProps {
  savedSearch: SavedSearch;
  onDelete(): void;
}

export function SavedSearchCard({ savedSearch, onDelete }: SavedSearchCardProps): ReactElement {
  const openSearch = useOpenSearch();
  const isOnline = useIsOnline();
  const updateMutation = useUpdateSavedSearchMutation(savedSearch.id);
  const { isAlertEnabled } = updateMutation.isPending ? updateMutation.variables : savedSearch;
  const search = toSearchCriteria(savedSearch);
  const { type } = search.filters;

  return (
    <Card className="px-4">
      <ListRow
        title={search.area.label}
        maxTitleLines={2}
        subtitle={summarizeSearch(search)}
        leading={<IconCircle icon={type ? LISTING_TYPE_DISPLAY[type].icon : 'search-outline'} />}
        onPress={() => openSearch(search)}
        className="py-4">
        {hasPastDates(search.filters, getToday()) && (
          <AppText variant="small" weight="bold" color="warning">
            The start date has passed.
          </AppText>
        )}
      </ListRow>
      <Divider />
      <View className="-mr-3 flex-row items-center gap-3 py-1">
        <Toggle
          label={`Alerts for ${search.area.label}`}
          isOn={isAlertEnabled}
          isDisabled={!isOnline}
          onChange={(isOn) => updateMutation.mutate({ isAlertEnabled: isOn })}
        />
        <AppText
          variant="small"
          weight="bold"
          color={isAlertEnabled ? 'text' : 'textMuted'}
          className="flex-1">
          {isAlertEnabled ? 'Alerts on' : 'Alerts off'}
        </AppText>
        <CircleButton
          variant="plain"
          color="textMuted"
          icon="trash-outline"
          label={`Delete the search for ${search.area.label}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}
