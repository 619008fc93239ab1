import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { TransactionEntry } from '@zaure/domain/transactions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTransactionsQuery } from '../../api/transactions';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { EmptyView } from '../../components/common/EmptyView';
import { PagedList } from '../../components/common/PagedList';
import { RowListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { UpcomingPayoutsCard } from '../../components/transactions/UpcomingPayoutsCard';
import { useSearchAction } from '../../hooks/useSearchAction';
import { useCurrentUser } from '../../stores/sessionStore';

function formatEntryMonth(entry: TransactionEntry): string {
  return formatLagosTime(entry.occurredAt, 'MMMM YYYY');
}

function renderEntry(entry: TransactionEntry, previousEntry?: TransactionEntry): ReactElement {
  const monthText = formatEntryMonth(entry);
  const isFirstOfMonth = !previousEntry || formatEntryMonth(previousEntry) !== monthText;

  return (
    <View>
      {isFirstOfMonth ? (
        <AppText role="heading" variant="subheading" className={previousEntry ? 'pt-4' : 'pt-1'}>
          {monthText}
        </AppText>
      ) : (
        <Divider />
      )}
      <TransactionRow entry={entry} />
    </View>
  );
}

export function TransactionsScreen(): ReactElement {
  const transactionsQuery = useTransactionsQuery();
  const isOwner = useCurrentUser()?.roles.includes('owner');
  const searchAction = useSearchAction('Find a place');

  return (
    <>
      <StackHeader title="Payments" />
      <PagedList
        query={transactionsQuery}
        renderItem={renderEntry}
        separator="none"
        header={isOwner ? <UpcomingPayoutsCard /> : undefined}
        skeleton={<RowListSkeleton />}
        emptyView={
          <EmptyView
            icon="receipt"
            title="No payments yet"
            message="Your payments, refunds and payouts will show here."
            action={searchAction}
          />
        }
      />
    </>
  );
}
