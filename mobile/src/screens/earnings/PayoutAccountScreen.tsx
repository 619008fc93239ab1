import type { ReactElement } from 'react';
import { useBanksQuery, usePayoutAccountQuery } from '../../api/payoutAccount';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SkeletonBlock, SkeletonGroup } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';
import { PayoutAccountForm } from '../../components/earnings/PayoutAccountForm';

function PayoutAccountSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-8 px-6 pt-5">
      <SkeletonBlock className="h-20 rounded-field" />
      <SkeletonBlock className="h-[52px] rounded-field" />
      <SkeletonBlock className="h-[52px] rounded-field" />
      <SkeletonBlock className="h-[52px] rounded-field" />
    </SkeletonGroup>
  );
}

export function PayoutAccountScreen(): ReactElement {
  const accountQuery = usePayoutAccountQuery();
  const banksQuery = useBanksQuery();

  return (
    <>
      <StackHeader title="Bank account" />
      {accountQuery.data && banksQuery.data ? (
        <PayoutAccountForm
          banks={banksQuery.data.items}
          currentAccount={accountQuery.data.account}
        />
      ) : (
        <QueryFallback
          query={accountQuery.data ? banksQuery : accountQuery}
          skeleton={<PayoutAccountSkeleton />}
        />
      )}
    </>
  );
}
