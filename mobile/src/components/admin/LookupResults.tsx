import { useNavigation } from '@react-navigation/native';
import { MAX_LOOKUP_ACCOUNT_COUNT, type AdminAccount } from '@zaure/domain/admin';
import { formatPhoneNumber } from '@zaure/domain/identifiers';
import type { ReactElement } from 'react';
import { useLookupQuery } from '../../api/adminAccounts';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatEmail } from '../../lib/emailFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { EmptyView } from '../common/EmptyView';
import { ListRow } from '../common/ListRow';
import { Menu } from '../common/Menu';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollBody } from '../common/ScrollBody';
import { RowListSkeleton } from '../common/Skeletons';
import { AdminBookingCard } from './AdminBookingCard';

function AccountRow({ account }: { account: AdminAccount }): ReactElement {
  const navigation = useNavigation();
  const { email, phone } = account;
  const contactLines = [email && formatEmail(email), phone && formatPhoneNumber(phone)];

  return (
    <ListRow
      title={account.displayName}
      subtitle={contactLines.filter(Boolean).join('\n')}
      leading={<Avatar user={account} />}
      onPress={() => navigation.navigate('AdminAccount', { userId: account.id })}
      className="py-3">
      {account.suspendedAt && (
        <AppText variant="small" weight="bold" color="danger">
          Suspended
        </AppText>
      )}
    </ListRow>
  );
}

export function LookupResults({ queryText }: { queryText: string }): ReactElement {
  const lookupQuery = useLookupQuery(queryText);
  useRefetchOnFocus(lookupQuery);
  if (!lookupQuery.data) {
    return <QueryFallback query={lookupQuery} skeleton={<RowListSkeleton />} />;
  }

  const { accounts, booking } = lookupQuery.data;
  if (!booking && accounts.length === 0) {
    return (
      <EmptyView
        icon="search"
        title="No match"
        message="Part of a name is enough. An email, phone number or reference must be complete."
      />
    );
  }
  return (
    <ScrollBody className="gap-4 px-6 pt-2">
      {booking && <AdminBookingCard booking={booking} />}
      {accounts.length > 0 && (
        <Menu>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} />
          ))}
        </Menu>
      )}
      {accounts.length === MAX_LOOKUP_ACCOUNT_COUNT && (
        <Notice
          tone="neutral"
          message={`These are the ${MAX_LOOKUP_ACCOUNT_COUNT} closest names. An email or phone number finds one person.`}
        />
      )}
    </ScrollBody>
  );
}
