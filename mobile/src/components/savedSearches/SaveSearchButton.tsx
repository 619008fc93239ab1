import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import type { SearchFilters } from '@zaure/domain/search';
import type { ReactElement } from 'react';
import { useSavedSearchesQuery, useSaveSearchMutation } from '../../api/savedSearches';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { showToast } from '../../lib/toasts';
import { useIsOnline } from '../../stores/connectionStore';
import { offerPushPermission } from '../../stores/pushOfferStore';
import { TextButton } from '../common/TextButton';

function confirmSavedSearch(): void {
  showToast('success', 'Search saved. We will tell you about new places.');
  offerPushPermission('savedSearch');
}

/** Saves `filters` with alerts on. Once they are saved, it opens the saved searches. */
export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  const isOnline = useIsOnline();
  const saveMutation = useSaveSearchMutation();
  const savedSearches = useSavedSearchesQuery().data?.pages[0]?.items ?? [];
  // hashKey ignores the order of properties and those that are undefined.
  const isSaved = savedSearches.some((search) => hashKey([search.filters]) === hashKey([filters]));

  function saveSearch(): void {
    saveMutation.mutate({ ...filters, isAlertEnabled: true }, { onSuccess: confirmSavedSearch });
  }

  function handlePress(): void {
    if (isSaved) navigation.navigate('SavedSearches');
    else if (isOnline) runSignedIn(saveSearch);
    else showToast('info', 'Connect to the internet to save this search.');
  }

  return (
    <TextButton
      icon={isSaved ? 'checkmark-circle' : 'notifications-outline'}
      label={isSaved ? 'Saved' : 'Save search'}
      color={isSaved ? 'success' : 'brand'}
      isDisabled={saveMutation.isPending}
      onPress={handlePress}
    />
  );
}
