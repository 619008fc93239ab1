import type { ListingType } from '@zaure/domain/listings';
import { useState, type ReactElement } from 'react';
import { useCreateListingMutation } from '../../api/ownerListings';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { getTypeDefaults } from '../../lib/editorValues';
import { getErrorMessage } from '../../lib/errors';
import { useIsSignedIn } from '../../stores/sessionStore';
import { SubmitButton } from '../common/SubmitButton';
import { ListingCopyCard } from './ListingCopyCard';
import { StepLayout } from './StepLayout';
import { TypeOptions } from './TypeOptions';

/** The first step of a new listing. No draft exists until the owner completes it. */
export function DraftCreator({ onCreate }: { onCreate(listingId: string): void }): ReactElement {
  const createMutation = useCreateListingMutation();
  const isSignedIn = useIsSignedIn();
  const runSignedIn = useSignInGuard();
  const [type, setType] = useState<ListingType>('shortlet');

  function createDraft(): void {
    createMutation.mutate(getTypeDefaults(type), { onSuccess: ({ id }) => onCreate(id) });
  }

  const footer = (
    <SubmitButton
      label="Next"
      offlineAction="start a listing"
      isLoading={createMutation.isPending}
      onPress={() => runSignedIn(createDraft)}
    />
  );
  return (
    <StepLayout step="type" isProgressShown footer={footer}>
      <TypeOptions
        value={type}
        error={createMutation.error ? getErrorMessage(createMutation.error) : undefined}
        onChange={setType}
      />
      {isSignedIn && <ListingCopyCard onCreate={onCreate} />}
    </StepLayout>
  );
}
