import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOwnerListingQuery } from '../../api/ownerListings';
import { QueryFallback } from '../../components/common/QueryFallback';
import { StackHeader } from '../../components/common/StackHeader';
import { DraftCreator } from '../../components/editor/DraftCreator';
import { EditorSkeleton } from '../../components/editor/EditorSkeleton';
import { ListingEditor } from '../../components/editor/ListingEditor';

type ListingEditorScreenProps = StaticScreenProps<{ listingId?: string } | undefined>;

export function ListingEditorScreen({ route }: ListingEditorScreenProps): ReactElement {
  const [createdListingId, setCreatedListingId] = useState<string>();
  const isNew = route.params?.listingId === undefined;
  const listingId = route.params?.listingId ?? createdListingId;
  const listingQuery = useOwnerListingQuery(listingId);
  const title = isNew ? 'New listing' : 'Edit listing';

  if (listingQuery.data) {
    return (
      <ListingEditor key={listingId} title={title} listing={listingQuery.data} isNew={isNew} />
    );
  }
  return (
    <>
      <StackHeader title={title} />
      {listingId ? (
        <QueryFallback query={listingQuery} skeleton={<EditorSkeleton />} />
      ) : (
        <DraftCreator onCreate={setCreatedListingId} />
      )}
    </>
  );
}
