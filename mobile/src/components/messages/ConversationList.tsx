import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useInboxQuery } from '../../api/conversations';
import { listLoadedItems } from '../../api/pagination';
import { useUnsentConversations } from '../../hooks/useUnsentConversations';
import { useActiveRole } from '../../stores/preferencesStore';
import { Divider } from '../common/Divider';
import { EmptyView } from '../common/EmptyView';
import { PagedList } from '../common/PagedList';
import { ConversationRow } from './ConversationRow';
import { InboxSkeleton } from './InboxSkeleton';

const EMPTY_STATES = {
  tenant: {
    message: 'Ask an owner anything before you book. Your conversations will be here.',
    label: 'Start searching',
    screen: 'Search',
  },
  owner: {
    message: 'When a tenant asks about one of your listings, you can answer here.',
    label: 'See your listings',
    screen: 'OwnerListings',
  },
} as const;

function EmptyInboxView(): ReactElement {
  const navigation = useNavigation();
  const { message, label, screen } = EMPTY_STATES[useActiveRole()];

  return (
    <EmptyView
      icon="chatbox-ellipses"
      title="No messages yet"
      message={message}
      action={{ label, onPress: () => navigation.navigate('Tabs', { screen }) }}
    />
  );
}

export function ConversationList(): ReactElement {
  const inboxQuery = useInboxQuery();
  const listedConversations = listLoadedItems(inboxQuery.data);
  const unsentConversations = useUnsentConversations(listedConversations);

  return (
    <PagedList
      query={inboxQuery}
      header={
        <>
          {unsentConversations.map((conversation) => (
            <Fragment key={conversation.id}>
              <ConversationRow conversation={conversation} />
              <Divider />
            </Fragment>
          ))}
        </>
      }
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      separator="divider"
      skeleton={<InboxSkeleton />}
      emptyView={unsentConversations.length > 0 ? <View /> : <EmptyInboxView />}
    />
  );
}
