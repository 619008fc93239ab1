import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDeleteSavedSearchMutation, useSavedSearchesQuery } from '../../api/savedSearches';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { EmptyView } from '../common/EmptyView';
import { OfflineHint } from '../common/OfflineHint';
import { PagedList } from '../common/PagedList';
import { CardListSkeleton } from '../common/Skeletons';
import { SavedSearchCard } from './SavedSearchCard';

export function SavedSearchList(): ReactElement {
  const navigation = useNavigation();
  const savedSearchesQuery = useSavedSearchesQuery();
  const deleteMutation = useDeleteSavedSearchMutation();
  const [idToDelete, setIdToDelete] = useState<string>();
  const hasSavedSearches = Boolean(savedSearchesQuery.data?.pages[0]?.items.length);

  function closeConfirmation(): void {
    setIdToDelete(undefined);
    deleteMutation.reset();
  }

  function deleteSavedSearch(): void {
    if (idToDelete) deleteMutation.mutate(idToDelete, { onSuccess: closeConfirmation });
  }

  const header = (
    <View className="items-start gap-2 pb-4">
      <AppText variant="small" color="textMuted">
        With alerts on, we tell you as soon as a matching place is verified.
      </AppText>
      <OfflineHint action="change alerts" />
    </View>
  );

  return (
    <>
      <PagedList
        query={savedSearchesQuery}
        header={hasSavedSearches ? header : undefined}
        renderItem={(savedSearch) => (
          // The key keeps a recycled row from showing another search's pending update.
          <SavedSearchCard
            key={savedSearch.id}
            savedSearch={savedSearch}
            onDelete={() => setIdToDelete(savedSearch.id)}
          />
        )}
        skeleton={<CardListSkeleton />}
        emptyView={
          <EmptyView
            icon="bookmark"
            title="No saved searches yet"
            message="Tap “Save search” above your results and we will tell you when a new place matches."
            action={{
              label: 'Start searching',
              onPress: () => navigation.navigate('LocationEntry'),
            }}
          />
        }
      />
      <ConfirmationSheet
        isOpen={idToDelete !== undefined}
        onClose={closeConfirmation}
        title="Delete this search?"
        message="You will stop getting alerts about new places that match it."
        confirmLabel="Delete search"
        cancelLabel="Keep it"
        mutation={deleteMutation}
        onConfirm={deleteSavedSearch}
      />
    </>
  );
}
