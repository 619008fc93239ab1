import type { ReactElement } from 'react';
import { SignedOutView } from '../../components/common/SignedOutView';
import { StackHeader } from '../../components/common/StackHeader';
import { SavedSearchList } from '../../components/savedSearches/SavedSearchList';
import { useIsSignedIn } from '../../stores/sessionStore';

export function SavedSearchesScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <StackHeader title="Saved searches" />
      {isSignedIn ? (
        <SavedSearchList />
      ) : (
        <SignedOutView
          icon="bookmark"
          title="Hear about new places first"
          message="Sign in to save a search and get an alert when a place matches it."
        />
      )}
    </>
  );
}
