import type { ReactElement } from 'react';
import { SignedOutView } from '../../components/common/SignedOutView';
import { TabHeader } from '../../components/common/TabHeader';
import { ConversationList } from '../../components/messages/ConversationList';
import { useIsSignedIn } from '../../stores/sessionStore';

/** Lists the user's conversations as a tenant and as an owner, in either mode. */
export function InboxScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <>
      <TabHeader title="Inbox" />
      {isSignedIn ? (
        <ConversationList />
      ) : (
        <SignedOutView
          icon="chatbox-ellipses"
          title="Talk to owners directly"
          message="Sign in to ask about a place before you book, and to read their replies."
        />
      )}
    </>
  );
}
