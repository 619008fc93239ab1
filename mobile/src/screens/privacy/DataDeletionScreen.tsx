import type { ReactElement } from 'react';
import { SignedOutView } from '../../components/common/SignedOutView';
import { StackHeader } from '../../components/common/StackHeader';
import { DeletionRequestForm } from '../../components/privacy/DeletionRequestForm';
import { DeletionStatus } from '../../components/privacy/DeletionStatus';
import { useCurrentUser } from '../../stores/sessionStore';

function DataDeletionContent(): ReactElement {
  const user = useCurrentUser();

  if (!user) {
    return (
      <SignedOutView
        icon="trash"
        title="Sign in to delete your data"
        message="We need to know which account is yours."
      />
    );
  }
  if (user.deletionRequestedAt) return <DeletionStatus requestedAt={user.deletionRequestedAt} />;
  return <DeletionRequestForm />;
}

export function DataDeletionScreen(): ReactElement {
  return (
    <>
      <StackHeader title="Delete my data" />
      <DataDeletionContent />
    </>
  );
}
