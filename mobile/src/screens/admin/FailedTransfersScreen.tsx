import type { StaticScreenProps } from '@react-navigation/native';
import type { TransferKind } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFailedTransfersQuery } from '../../api/adminPayments';
import { EmptyQueueView } from '../../components/admin/EmptyQueueView';
import { FailedTransferCard } from '../../components/admin/FailedTransferCard';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { StackHeader } from '../../components/common/StackHeader';

const RETRY_NOTES: Record<TransferKind, string> = {
  refund: 'A retry goes to the card or account that paid. A refund is never sent twice.',
  payout: 'A retry goes to the owner’s current bank account. A payout is never sent twice.',
};

export function FailedTransfersScreen({
  route,
}: StaticScreenProps<{ kind: TransferKind }>): ReactElement {
  const { kind } = route.params;
  const transfersQuery = useFailedTransfersQuery(kind);

  return (
    <>
      <StackHeader title={`Failed ${kind}s`} />
      <PagedList
        query={transfersQuery}
        skeleton={<CardListSkeleton />}
        renderItem={(transfer, previousTransfer) => (
          <View className="gap-4">
            {!previousTransfer && <Notice message={RETRY_NOTES[kind]} />}
            {/* The key keeps a recycled row from showing another transfer's progress. */}
            <FailedTransferCard key={transfer.id} kind={kind} transfer={transfer} />
          </View>
        )}
        emptyView={
          <EmptyQueueView
            icon="checkmark-circle"
            title={`No failed ${kind}s`}
            message={`A ${kind} appears here when the bank refuses it.`}
            query={transfersQuery}
          />
        }
      />
    </>
  );
}
