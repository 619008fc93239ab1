import type { StaticScreenProps } from '@react-navigation/native';
import type { AuditEntry } from '@zaure/domain/audit';
import type { ReactElement } from 'react';
import { useAuditEntriesQuery } from '../../api/adminAccounts';
import { AuditEntryRow } from '../../components/admin/AuditEntryRow';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { formatRelativeDay } from '../../lib/timeFormat';

function renderEntry(entry: AuditEntry, previousEntry: AuditEntry | undefined): ReactElement {
  const dayText = formatRelativeDay(entry.createdAt);
  const isNewDay = !previousEntry || formatRelativeDay(previousEntry.createdAt) !== dayText;

  return (
    <>
      {isNewDay && (
        <AppText
          role="heading"
          variant="subheading"
          className={previousEntry ? 'pb-1 pt-4' : 'pb-1'}>
          {dayText}
        </AppText>
      )}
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
