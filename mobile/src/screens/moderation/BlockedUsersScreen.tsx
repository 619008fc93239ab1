import type { ReactElement } from 'react';
import { useBlockedUsersQuery } from '../../api/blockedUsers';
import { Avatar } from '../../components/common/Avatar';
import { EmptyView } from '../../components/common/EmptyView';
import { ListRow } from '../../components/common/ListRow';
import { OfflineHint } from '../../components/common/OfflineHint';
import { PagedList } from '../../components/common/PagedList';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { UnblockButton } from '../../components/moderation/UnblockButton';
import { formatDay } from '../../lib/timeFormat';

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = useBlockedUsersQuery();

  return (
    <>
      <StackHeader title="Blocked people" />
      <PagedList
        query={blockedUsersQuery}
        separator="divider"
        skeleton={<RowListSkeleton />}
        header={<OfflineHint action="unblock someone" />}
        renderItem={(user) => (
          <ListRow
            title={user.displayName}
            maxTitleLines={2}
            subtitle={`Since ${formatDay(user.blockedAt)}`}
            leading={<Avatar user={user} />}
            trailing={<UnblockButton key={user.id} user={user} />}
            className="py-3"
          />
        )}
        emptyView={
          <EmptyView
            icon="hand-left"
            title="You have not blocked anyone"
            message="To block someone, open your chat with them and tap the menu at the top."
          />
        }
      />
    </>
  );
}
