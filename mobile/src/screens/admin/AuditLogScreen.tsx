import type { StaticScreenProps } from '@react-navigation/native';
import type { AuditEntry } from '@zaure/domain/audit';
import type { ReactElement } from 'react';
import { useAuditEntriesQuery } from '../../api/adminAccounts';
import { AuditEntryRow } from '../../components/admin/AuditEntryRow';
import { DayHeading } from '../../components/common/DayHeading';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

function renderEntry(entry: AuditEntry, previousEntry: AuditEntry | undefined): ReactElement {
  return (
    <>
      <DayHeading instant={entry.createdAt} previousInstant={previousEntry?.createdAt} />
      <AuditEntryRow entry={entry} />
    </>
  );
}

/** Every admin action, or with a userId those that affected one account. Newest first. */
export function AuditLogScreen({
  route,
}: StaticScreenProps<{ userId: string } | undefined>): ReactElement {
  const userId = route.params?.userId;
  const entriesQuery = useAuditEntriesQuery(userId);

  return (
    <>
      <StackHeader title={userId ? 'Admin history' : 'Audit log'} />
      <PagedList
        query={entriesQuery}
        separator="none"
        skeleton={<RowListSkeleton />}
        renderItem={renderEntry}
        emptyView={
          <EmptyView
            icon="reader"
            title="No admin actions yet"
            message="Each one is recorded here with who did it and when."
          />
        }
      />
    </>
  );
}
