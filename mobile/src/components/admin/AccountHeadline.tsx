import type { Role } from '@zaure/domain/accounts';
import type { AdminAccount } from '@zaure/domain/admin';
import { formatLagosTime } from '@zaure/domain/calendarDates';
import { formatBankAccount, type MaskedBankAccount } from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ContactRow } from '../common/ContactRow';
import { Menu, MenuRow } from '../common/Menu';
import { Notice } from '../common/Notice';
import { SUSPENSION_REASON_LABELS } from './suspensionLabels';

const ROLE_LABELS: Record<Role, string> = { tenant: 'Tenant', owner: 'Owner', admin: 'Admin' };

function AccountNotices({ account }: { account: AdminAccount }): ReactElement {
  const { erasedAt, suspendedAt, suspensionReason, deletionRequestedAt } = account;
  const reasonText = suspensionReason ? ` ${SUSPENSION_REASON_LABELS[suspensionReason]}.` : '';

  return (
    <>
      {suspendedAt && (
        <Notice
          tone="danger"
          icon="ban"
          message={`Suspended on ${formatDateTime(suspendedAt)}.${reasonText}`}
        />
      )}
      {erasedAt && (
        <Notice
          tone="neutral"
          icon="trash-outline"
          message={`This person’s data was erased on ${formatDateTime(erasedAt)}.`}
        />
      )}
      {deletionRequestedAt && !erasedAt && (
        <Notice
          tone="warning"
          icon="trash-outline"
          message={`Deletion requested on ${formatDateTime(deletionRequestedAt)}.`}
        />
      )}
    </>
  );
}

function BankAccountRow({ account }: { account: MaskedBankAccount | null }): ReactElement {
  if (!account) {
    return (
      <MenuRow
        icon="business-outline"
        title="No bank account"
        subtitle="Payouts wait until they add one"
      />
    );
  }
  return (
    <MenuRow
      icon="business-outline"
      title={formatBankAccount(account)}
      subtitle={account.accountName}
    />
  );
}

/** Who an account belongs to, its state, and how to reach them. */
export function AccountHeadline({ account }: { account: AdminAccount }): ReactElement {
  const { email, phone } = account;

  return (
    <>
      <View className="items-center gap-1 pb-1">
        <Avatar user={account} size={80} />
        <AppText role="heading" variant="title" className="max-w-full pt-1 text-center">
          {account.displayName}
        </AppText>
        <AppText variant="small" color="textMuted">
          Joined {formatLagosTime(account.createdAt, 'D MMMM YYYY')}
        </AppText>
        <View className="flex-row gap-2 pt-1">
          {account.roles.map((role) => (
            <Badge key={role} tone="brand" label={ROLE_LABELS[role]} />
          ))}
        </View>
      </View>
      <AccountNotices account={account} />
      {!account.erasedAt && (
        <Menu>
          {email && <ContactRow kind="email" value={email} />}
          {phone && <ContactRow kind="phone" value={phone} />}
          {account.roles.includes('owner') && <BankAccountRow account={account.payoutAccount} />}
        </Menu>
      )}
    </>
  );
}
