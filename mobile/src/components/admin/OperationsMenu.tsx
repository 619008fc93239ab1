import { useNavigation } from '@react-navigation/native';
import type { TransferKind } from '@zaure/domain/admin';
import type { ReactElement } from 'react';
import { useFailedTransfersQuery } from '../../api/adminPayments';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { Menu, MenuRow } from '../common/Menu';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';

function FailedTransfersRow({ kind, icon }: { kind: TransferKind; icon: IconName }): ReactElement {
  const navigation = useNavigation();
  const firstPage = useFailedTransfersQuery(kind).data?.pages[0];
  const failedCount = firstPage?.items.length ?? 0;
  const countText = firstPage?.nextCursor ? `${failedCount}+` : String(failedCount);

  return (
    <MenuRow
      icon={icon}
      title={`Failed ${kind}s`}
      trailing={
        failedCount > 0 ? <Badge tone="danger" label={`${countText} to retry`} /> : undefined
      }
      onPress={() => navigation.navigate('FailedTransfers', { kind })}
    />
  );
}

/** The admin queues and records that have no tab of their own. */
export function OperationsMenu(): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollBody className="gap-6 px-6 pt-4">
      <Section title="Money">
        <Menu>
          <FailedTransfersRow kind="refund" icon="return-down-back-outline" />
          <FailedTransfersRow kind="payout" icon="wallet-outline" />
        </Menu>
      </Section>
      <Section title="Records">
        <Menu>
          <MenuRow
            icon="trash-outline"
            title="Deletion requests"
            subtitle="Data due to be erased"
            onPress={() => navigation.navigate('DeletionQueue')}
          />
          <MenuRow
            icon="reader-outline"
            title="Audit log"
            subtitle="What each admin did, and when"
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Menu>
      </Section>
    </ScrollBody>
  );
}
