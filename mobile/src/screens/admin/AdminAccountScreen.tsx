import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { canIssueResetCode, type AdminAccount } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { useAdminAccountQuery } from '../../api/adminAccounts';
import { AccountHeadline } from '../../components/admin/AccountHeadline';
import { ResetCodeRow } from '../../components/admin/ResetCodeRow';
import { RestoreRow } from '../../components/admin/RestoreRow';
import { SuspendRow } from '../../components/admin/SuspendRow';
import { Menu, MenuRow } from '../../components/common/Menu';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollBody } from '../../components/common/ScrollBody';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCurrentUser } from '../../stores/sessionStore';

function AccountSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-20 w-20 self-center rounded-full" />
      <SkeletonBlock className="h-6 w-1/2 self-center rounded-full" />
      <SkeletonBlock className="h-14 rounded-card" />
      <SkeletonBlock className="h-52 rounded-card" />
    </SkeletonGroup>
  );
}

function RecordsMenu({ account }: { account: AdminAccount }): ReactElement {
  const navigation = useNavigation();
  const userId = account.id;
  const isOwner = account.roles.includes('owner');

  return (
    <Menu>
      {isOwner && (
        <MenuRow
          icon="home-outline"
          title="Listings"
          onPress={() => navigation.navigate('AccountListings', { userId })}
        />
      )}
      {isOwner && (
        <MenuRow
          icon="people-outline"
          title="Guests’ bookings"
          onPress={() => navigation.navigate('AccountBookings', { userId, role: 'owner' })}
        />
      )}
      <MenuRow
        icon="calendar-outline"
        title="Stays"
        onPress={() => navigation.navigate('AccountBookings', { userId, role: 'tenant' })}
      />
      <MenuRow
        icon="help-buoy-outline"
        title="Tickets"
        onPress={() => navigation.navigate('AccountTickets', { userId })}
      />
      <MenuRow
        icon="reader-outline"
        title="Admin history"
        onPress={() => navigation.navigate('AuditLog', { userId })}
      />
    </Menu>
  );
}

function ActionsMenu({ account }: { account: AdminAccount }): ReactElement | null {
  const isOwnAccount = useCurrentUser()?.id === account.id;
  const { phone, suspendedAt } = account;
  // An erased owner has a payoutAccount only while money is owed.
  const arePayoutsHeld = suspendedAt !== null && account.payoutAccount !== null;
  if (isOwnAccount || (account.erasedAt && !arePayoutsHeld)) return null;

  return (
    <Menu>
      {phone && !suspendedAt && canIssueResetCode(account) && (
        <ResetCodeRow userId={account.id} phone={phone} />
      )}
      {suspendedAt ? <RestoreRow account={account} /> : <SuspendRow account={account} />}
    </Menu>
  );
}

export function AdminAccountScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const accountQuery = useAdminAccountQuery(route.params.userId);
  const account = accountQuery.data;
  useRefetchOnFocus(accountQuery);

  return (
    <>
      <StackHeader title="Account" />
      {account ? (
        <ScrollBody onRefresh={accountQuery.refetch}>
          <AccountHeadline account={account} />
          <RecordsMenu account={account} />
          <ActionsMenu account={account} />
        </ScrollBody>
      ) : (
        <QueryFallback query={accountQuery} skeleton={<AccountSkeleton />} />
      )}
    </>
  );
}
