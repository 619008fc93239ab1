import { formatErasureDate, formatRequestTime } from '@zaure/domain/privacy';
import type { ReactElement } from 'react';
import { useDeletionRequestMutation } from '../../api/privacy';
import { showErrorToast, showToast } from '../../lib/toasts';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { ScrollBody } from '../common/ScrollBody';
import { SubmitButton } from '../common/SubmitButton';
import { ValueRow } from '../common/ValueRow';
import { DeletionEffects } from './DeletionEffects';
import { ErasureWarnings } from './ErasureWarnings';

export function DeletionStatus({ requestedAt }: { requestedAt: string }): ReactElement {
  const withdrawMutation = useDeletionRequestMutation('withdraw');

  function handleWithdraw(): void {
    const message = 'Your request is withdrawn. Your account stays.';
    withdrawMutation.mutateAsync().then(() => showToast('success', message), showErrorToast);
  }

  return (
    <ScrollBody
      footer={
        <SubmitButton
          label="Withdraw my request"
          offlineAction="withdraw it"
          isLoading={withdrawMutation.isPending}
          onPress={handleWithdraw}
        />
      }>
      <Card className="gap-3 p-4">
        <ListRow
          title="Your request is logged"
          subtitle="You can withdraw it until we erase your data."
          leading={<IconCircle icon="hourglass-outline" tone="warning" />}
        />
        <Divider />
        <ValueRow label="Logged" value={formatRequestTime(requestedAt)} />
        <ValueRow label="Erased by" value={formatErasureDate(requestedAt)} />
      </Card>
      <ErasureWarnings />
      <DeletionEffects />
    </ScrollBody>
  );
}
